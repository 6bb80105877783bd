import { findKey } from '@gallery/contract';
import { CameraView, useCameraPermissions } from 'expo-camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { Linking, View } from 'react-native';
import { Button, Notice } from '@/components/ui';

export interface KeyScannerProps {
  onScanned: (link: string) => void;
}

export function KeyScanner({ onScanned }: KeyScannerProps): ReactElement {
  const [permission, ask] = useCameraPermissions();
  const [scanning, setScanning] = useState(false);

  function read({ data }: { data: string }): void {
    if (!findKey(data)) return;
    setScanning(false);
    onScanned(data);
  }

  if (permission?.granted === false && !permission.canAskAgain) {
    return (
      <Notice
        message="Scanning needs the camera. Allow it, or paste the link."
        action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (!scanning) {
    const start = async (): Promise<void> => setScanning((await ask()).granted);
    return <Button icon={ScanLine} label="Scan the QR code" onPress={start} />;
  }
  return (
    <View className="aspect-square w-full max-w-xs self-center overflow-hidden rounded-xl bg-black">
      <CameraView barcodeScannerSettings={{ barcodeTypes: ['qr'] }} onBarcodeScanned={read} style={{ flex: 1 }} />
    </View>
  );
}
