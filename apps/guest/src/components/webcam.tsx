import { Camera } from 'lucide-react';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { snapshot } from '../selfie';

interface WebcamProps {
  onShot(selfie: Blob): void;
  /** Must be stable: a new one restarts the camera. */
  onFailure(): void;
}

export function Webcam({ onShot, onFailure }: WebcamProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', width: { ideal: 1280 } } });
    opening.then((stream) => video.current && (video.current.srcObject = stream), onFailure);
    return () => {
      opening.then((stream) => stream.getTracks().forEach((track) => track.stop())).catch(() => undefined);
    };
  }, [onFailure]);

  async function shoot(): Promise<void> {
    const selfie = await snapshot(video.current!, video.current!.videoWidth, video.current!.videoHeight);
    if (selfie) onShot(selfie);
    else onFailure();
  }

  return (
    <>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        aria-label="Camera preview"
        onPlaying={() => setReady(true)}
        className="aspect-[4/3] w-full -scale-x-100 rounded-xl bg-black object-cover"
      />
      <button className="button button-primary h-12" disabled={!ready} onClick={shoot}>
        <Camera aria-hidden />
        Use this picture
      </button>
    </>
  );
}
