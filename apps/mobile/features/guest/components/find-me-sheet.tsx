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

export function FindMeSheet({ onFound, onClose }: { onFound(): void; onClose(): void }): ReactElement {
  const search = useFindMe();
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
    const found = await search.mutateAsync(async () => form).catch(() => false);
    if (found) onFound();
    discardSelfie(selfie);
  }

  function step(): ReactElement {
    if (search.isPending) return <LoadingState label={guestText.searching} />;
    if (filming) return <SelfieCamera onShot={send} onFailure={fail} />;
    if (search.data === false) {
      const action = { label: 'Try again', onPress: search.reset };
      return <EmptyState icon={SearchX} title={guestText.noMatchTitle} message={guestText.noMatch} action={action} />;
    }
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
