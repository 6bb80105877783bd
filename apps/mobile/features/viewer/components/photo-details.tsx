import { isTooSmallForPrint, type Photo } from '@gallery/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Notice, Section, Text } from '@/components/ui';
import { VerdictDetails } from '@/features/culling/components/verdict-details';
import { useEventTimeZone } from '@/features/events/hooks/use-event-time-zone';
import { filesOf, type Tile } from '@/features/photos/feed/tiles';
import { PeopleInPhoto } from '@/features/subjects/components/people-in-photo';
import { formatBytes } from '@/utils/format';
import { describeExposure, describeTime } from '../capture';
import { usePhotoRecord } from '../hooks/use-photo-record';
import { FinishedVersions } from './finished-versions';

const STATES = {
  queued: { label: 'Queued', tone: 'warning' },
  uploading: { label: 'Uploading', tone: 'warning' },
  uploaded: { label: 'Uploaded', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
} as const;

const hasVersions = ({ files }: Photo): boolean => files.length > 1 && files.some(({ role }) => role === 'finished');

function Capture({ photo }: { photo: Photo }): ReactElement {
  const details = usePhotoRecord(photo).data?.details;
  const timeZone = useEventTimeZone(photo.eventId);
  const facts = [
    ['Taken', describeTime(photo.capturedAt, timeZone)],
    ['Shot by', photo.shooter],
    ['Camera', photo.camera ?? details?.camera],
    ['Lens', details?.lens],
    ['Exposure', details && describeExposure(details)],
    ['Size', photo.width > 0 && `${photo.width} × ${photo.height}`],
    ['Your stars', photo.rating !== null && photo.rating > 0 && `${photo.rating} of 5`],
    ['Your label', photo.label],
    ['Copyright', details?.copyright],
  ].filter((fact): fact is [string, string] => Boolean(fact[1]));
  return (
    <Section title="Capture">
      <Card className="gap-2">
        {facts.map(([label, value]) => (
          <View key={label} className="flex-row justify-between gap-4">
            <Text variant="caption" className="min-w-[72px]">
              {label}
            </Text>
            <Text variant="label" selectable className="shrink text-right">
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function PhotoDetails({ tile, onLeave }: { tile: Tile; onLeave: () => void }): ReactElement {
  const { photo } = tile;
  return (
    <View className="gap-5">
      {photo && <VerdictDetails photo={photo} />}
      {photo && hasVersions(photo) && <FinishedVersions key={photo.id} photo={photo} />}
      {photo && photo.shown !== 'preview' && isTooSmallForPrint(photo) && (
        <Notice tone="warning" message="Too small to print on a full page." />
      )}
      {photo && <PeopleInPhoto photo={photo} onLeave={onLeave} />}
      {photo && <Capture photo={photo} />}
      <Section title="Files">
        <Card className="gap-3">
          {filesOf(tile).map(({ name, byteSize, state, error }, index) => (
            <View key={index} className="gap-0.5">
              <Text variant="label" selectable>
                {name}
              </Text>
              <Text variant="caption" tone={STATES[state].tone}>
                {`${STATES[state].label} · ${formatBytes(byteSize)}`}
              </Text>
              {error ? <Text variant="caption">{error}</Text> : null}
            </View>
          ))}
        </Card>
      </Section>
    </View>
  );
}
