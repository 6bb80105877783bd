import { describeFailure, guestText, useFindMe } from '@gallery/guest-client';
import { Camera, ImageUp } from 'lucide-react';
import { useCallback, useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { Consent } from '../components/consent';
import { FieldError, Spinner } from '../components/notice';
import { Sheet } from '../components/sheet';
import { Webcam } from '../components/webcam';
import { selfieForm } from '../selfie';
import { NoMatch } from './no-match';

const NO_CAMERA = 'The camera could not be opened. Allow it in your browser, or upload a photo.';
// Phones open their own camera from a file field, even over plain HTTP. Computers need a live one, and so TLS.
const IS_PHONE = matchMedia('(pointer: coarse)').matches;
const HAS_WEBCAM = !IS_PHONE && 'mediaDevices' in navigator;

export function FindMe({ onDone, onClose }: { onDone(): void; onClose(): void }): ReactElement {
  const { search, progress, keepLooking } = useFindMe();
  const cameraField = useRef<HTMLInputElement>(null);
  const uploadField = useRef<HTMLInputElement>(null);
  const [agreed, setAgreed] = useState(false);
  const [filming, setFilming] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const onCameraFailure = useCallback(() => {
    setFilming(false);
    setProblem(NO_CAMERA);
  }, []);

  function withConsent(start: () => void): void {
    search.reset();
    setProblem(agreed ? null : guestText.consentMissing);
    if (agreed) start();
  }

  function send(selfie: Blob): void {
    setFilming(false);
    withConsent(() => search.mutate(() => selfieForm(selfie), { onSuccess: ({ matchId }) => matchId && onDone() }));
  }

  function onPicked({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.[0]) send(target.files[0]);
    // Otherwise the same file could not be chosen again.
    target.value = '';
  }

  function step(): ReactElement {
    if (search.isPending) return <Spinner label={progress} />;
    if (filming) return <Webcam onShot={send} onFailure={onCameraFailure} />;
    if (search.data?.ticket) return <NoMatch keepLooking={() => keepLooking().then(onDone)} retry={search.reset} />;
    const message = problem ?? (search.error && describeFailure(search.error));
    return (
      <>
        <p className="text-muted">{guestText.findMe}</p>
        <Consent
          text={guestText.consent}
          agreed={agreed}
          onChange={(value) => {
            setAgreed(value);
            setProblem(null);
          }}
        />
        {message && <FieldError>{message}</FieldError>}
        <div className="flex flex-col gap-2">
          {(IS_PHONE || HAS_WEBCAM) && (
            <button
              className="button button-primary h-12"
              onClick={() => withConsent(() => (HAS_WEBCAM ? setFilming(true) : cameraField.current?.click()))}
            >
              <Camera aria-hidden />
              Take a selfie
            </button>
          )}
          <button className="button h-12" onClick={() => withConsent(() => uploadField.current?.click())}>
            <ImageUp aria-hidden />
            Upload a photo
          </button>
        </div>
      </>
    );
  }

  return (
    <Sheet title="Find Me" onClose={onClose}>
      {step()}
      <input ref={uploadField} type="file" accept="image/*,.heic,.heif" hidden onChange={onPicked} />
      {IS_PHONE && <input ref={cameraField} type="file" accept="image/*" capture="user" hidden onChange={onPicked} />}
    </Sheet>
  );
}
