import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 768;

/** By the window and not the device, so that a tablet in split view gets the phone's layout. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
