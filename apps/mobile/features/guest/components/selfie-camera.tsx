import { CameraView, useCameraPermissions } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button, LoadingState, Text } from '@/components/ui';
import type { PickedImage } from '@/services/pick-image';
import type { SelfieCameraProps } from '../types';

const SELFIE_QUALITY = 0.6;
const SELFIE_NAME = 'selfie.jpg';

/** The camera and the picker leave a copy in the app's cache. Nothing outside it is ever touched. */
export function discardSelfie({ uri }: PickedImage): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function SelfieCamera({ onShot, onFailure }: SelfieCameraProps): ReactElement {
  const [permission, ask] = useCameraPermissions({ request: true });
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);

  async function shoot(): Promise<void> {
    setReady(false);
    const { uri } = await camera.current!.takePictureAsync({ quality: SELFIE_QUALITY });
    // React Native's FormData reads a file from disk by this description.
    onShot({ uri, name: SELFIE_NAME, part: { uri, name: SELFIE_NAME, type: 'image/jpeg' } as unknown as Blob });
  }

  if (!permission) return <LoadingState />;
  const back = <Button variant="secondary" label="Back" onPress={() => onShot(null)} />;
  if (!permission.granted) {
    return (
      <>
        <Text tone="muted">A selfie needs the camera. Allow it, or go back and upload a photo.</Text>
        {permission.canAskAgain ? (
          <Button label="Allow the camera" onPress={ask} />
        ) : (
          <Button label="Open Settings" onPress={Linking.openSettings} />
        )}
        {back}
      </>
    );
  }
  return (
    <>
      <View className="aspect-square w-full max-w-xs self-center overflow-hidden rounded-xl bg-black">
        <CameraView
          ref={camera}
          facing="front"
          onCameraReady={() => setReady(true)}
          onMountError={({ message }) => onFailure(message)}
          style={{ flex: 1 }}
        />
      </View>
      <Button icon={Camera} label="Use this picture" disabled={!ready} onPress={() => shoot().catch(onFailure)} />
      {back}
    </>
  );
}
