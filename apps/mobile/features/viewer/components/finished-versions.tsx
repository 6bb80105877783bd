import type { Photo } from '@gallery/contract';
import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, confirm, FormError, IconButton, QueryState, Section, Text, toast } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { usePhotoVersions, usePlacePhoto, useShowVersion } from '../hooks/use-photo-versions';

const THUMB = { width: 48, height: 48, borderRadius: 8 };

/** The camera's picture and each file that came back from an editor. */
export function FinishedVersions({ photo }: { photo: Photo }): ReactElement {
  const versions = usePhotoVersions(photo);
  const show = useShowVersion(photo);
  const place = usePlacePhoto(photo);

  async function separate(name: string, sha256: string): Promise<void> {
    const message = `${name} becomes a photo of its own, and this one keeps its other versions.`;
    if (!(await confirm({ title: 'Not a version of this photo?', message, confirmLabel: 'Separate' }))) return;
    place.mutate({ shotId: null, sha256 }, { onSuccess: () => toast.success(`${name} is a photo of its own`) });
  }

  return (
    <Section title="Versions">
      <QueryState query={versions}>
        {(list) =>
          list.map(({ sha256, name, role, isShown, addedAt, thumbUrl }) => {
            const origin = role === 'finished' ? format(addedAt, 'd MMM, HH:mm') : 'From the camera';
            return (
              <View key={sha256} className="flex-row items-center gap-2">
                <ServerPicture url={thumbUrl} style={THUMB} />
                <View className="flex-1">
                  <Text variant="label" numberOfLines={2}>
                    {name}
                  </Text>
                  <Text variant="tiny" tone="muted">
                    {origin}
                  </Text>
                </View>
                {role === 'finished' && list.length > 1 && (
                  <IconButton
                    label={`Separate ${name}`}
                    icon={Unlink}
                    color="muted"
                    className="-mx-2"
                    onPress={() => void separate(name, sha256)}
                  />
                )}
                {isShown ? (
                  <Badge label="Shown" icon={Check} tone="success" />
                ) : (
                  <Button
                    label="Show"
                    aria-label={`Show ${name}, ${origin}`}
                    variant="secondary"
                    loading={show.isPending && show.variables === sha256}
                    onPress={() => show.mutate(sha256)}
                  />
                )}
              </View>
            );
          })
        }
      </QueryState>
      <FormError message={(show.error ?? place.error)?.message} />
    </Section>
  );
}
