import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import type { KeyScannerProps } from './key-scanner';

/** A phone's own camera opens the link here. The library's web scanner would fetch its decoder from elsewhere. */
export function KeyScanner(_props: KeyScannerProps): ReactElement {
  return <Text tone="muted">Scan its QR code with your phone’s camera, or paste its link.</Text>;
}
