import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 768;
const DESK_FROM = 1240;

/** By the window and not the device, so that a tablet in split view gets the phone's layout. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** There is room for the whole sidebar beside a wide screen. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_FROM;
}
