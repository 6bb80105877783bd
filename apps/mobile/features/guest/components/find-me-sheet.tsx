import { describeFailure, guestText, useFindMe } from '@gallery/guest-client';
import Camera from 'lucide-react-native/icons/camera';
import ImageUp from 'lucide-react-native/icons/image-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Checkbox, EmptyState, FormError, LoadingState, Sheet, Text } from '@/components/ui';
import { pickImage, type PickedImage } from '@/services/pick-image';
import { errorMessage } from '@/utils/error-message';
import { discardSelfie, SelfieCamera } from './selfie-camera';

function NoMatch({ keepLooking, retry }: { keepLooking(): void; retry(): void }): ReactElement {
  const [agreed, setAgreed] = useState(false);
  const [tried, setTried] = useState(false);
  return (
    <>
      <EmptyState icon={SearchX} title={guestText.noMatchTitle} message={guestText.noMatch} />
      <Card>
        <Checkbox label={guestText.keepLookingConsent} value={agreed} onChange={setAgreed} />
      </Card>
      <FormError message={tried && !agreed ? guestText.consentMissing : null} />
      <View className="gap-2">
        <Button label={guestText.keepLooking} onPress={agreed ? keepLooking : () => setTried(true)} />
        <Button variant="secondary" label="Try again" onPress={retry} />
      </View>
    </>
  );
}

export function FindMeSheet({ onDone, onClose }: { onDone(): void; onClose(): void }): ReactElement {
  const { search, progress, keepLooking } = useFindMe();
  const [agreed, setAgreed] = useState(false);
  const [filming, setFilming] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function withConsent(start: () => void): void {
    search.reset();
    setProblem(agreed ? null : guestText.consentMissing);
    if (agreed) start();
  }

  function fail(error: unknown): void {
    setFilming(false);
    setProblem(errorMessage(error));
  }

  async function send(selfie: PickedImage | null): Promise<void> {
    setFilming(false);
    if (!selfie) return;
    const form = new FormData();
    form.append('consent', 'true');
    form.append('selfie', selfie.part);
    // A failure is shown from the mutation's own state.
    const found = await search.mutateAsync(async () => form).catch(() => null);
    if (found?.matchId) onDone();
    discardSelfie(selfie);
  }

  function step(): ReactElement {
    if (search.isPending) return <LoadingState label={progress} />;
    if (filming) return <SelfieCamera onShot={send} onFailure={fail} />;
    if (search.data?.ticket) return <NoMatch keepLooking={() => keepLooking().then(onDone)} retry={search.reset} />;
    return (
      <>
        <Text tone="muted">{guestText.findMe}</Text>
        <Card>
          <Checkbox
            label={guestText.consent}
            value={agreed}
            onChange={(value) => {
              setAgreed(value);
              setProblem(null);
            }}
          />
        </Card>
        <FormError message={problem ?? (search.error && describeFailure(search.error))} />
        <View className="gap-2">
          <Button icon={Camera} label="Take a selfie" onPress={() => withConsent(() => setFilming(true))} />
          <Button
            variant="secondary"
            icon={ImageUp}
            label="Upload a photo"
            onPress={() => withConsent(() => pickImage().then(send, fail))}
          />
        </View>
      </>
    );
  }

  return (
    <Sheet open onClose={onClose} title="Find Me">
      {step()}
    </Sheet>
  );
}
