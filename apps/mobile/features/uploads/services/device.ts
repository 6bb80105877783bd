import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

export interface DeviceState {
  onMobileData: boolean;
  /** Another browser tab does the sending. */
  standingBy: boolean;
  /** The system may freeze the app at any moment. */
  suspendable: boolean;
}

export const HAS_MOBILE_DATA_SWITCH: boolean = true;
/** Some 200 JPEGs: early enough to find a network or to make room. */
export const LOW_STORAGE_BYTES: number = 2e9;

export function watchDevice(onChange: (change: Partial<DeviceState>) => void): () => void {
  // Beside a camera's Wi-Fi the system sends our uploads over mobile data, and then reports the link as expensive.
  const stopNetwork = NetInfo.addEventListener(({ type, details }) =>
    onChange({ onMobileData: type === 'cellular' || Boolean(details?.isConnectionExpensive) }),
  );
  const appState = AppState.addEventListener('change', (state) =>
    onChange({ suspendable: Platform.OS === 'ios' && state === 'background' }),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}
