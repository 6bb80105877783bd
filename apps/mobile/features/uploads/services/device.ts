import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { watchMobileRoute } from '@/modules/camera-link';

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
  // Beside a camera's Wi-Fi uploads go over mobile data: the system calls the link expensive, or we have bound it.
  let isMetered = false;
  let isBound = false;
  const stopNetwork = NetInfo.addEventListener(({ type, details }) => {
    isMetered = type === 'cellular' || Boolean(details?.isConnectionExpensive);
    onChange({ onMobileData: isMetered || isBound });
  });
  const stopRoute = watchMobileRoute((on) => {
    if (on !== isBound) onChange({ onMobileData: isMetered || on });
    isBound = on;
  });
  const appState = AppState.addEventListener('change', (state) =>
    onChange({ suspendable: Platform.OS === 'ios' && state === 'background' }),
  );
  return () => {
    stopNetwork();
    stopRoute();
    appState.remove();
  };
}
