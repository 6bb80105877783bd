import { CameraType, launchCameraAsync } from 'expo-image-picker';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { PickedImage } from '@/services/pick-image';
import type { SelfieCameraProps } from '../types';

export function discardSelfie({ uri }: PickedImage): void {
  URL.revokeObjectURL(uri);
}

/** The browser's own camera field, which also works over plain HTTP. */
export function SelfieCamera({ onShot, onFailure }: SelfieCameraProps): ReactElement {
  async function shoot(): Promise<void> {
    const asset = (await launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.front })).assets?.[0];
    onShot(asset?.file ? { uri: asset.uri, name: asset.file.name, part: asset.file } : null);
  }

  return <Button icon={Camera} label="Open the camera" onPress={() => shoot().catch(onFailure)} />;
}
