import type { EventCamera } from '@gallery/contract';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Input, QueryState, Sheet, Text, toast } from '@/components/ui';
import { useEventTimeZone } from '@/features/events/hooks/use-event-time-zone';
import { describeTime } from '@/features/viewer/capture';
import { errorMessage } from '@/utils/error-message';
import { plural } from '@/utils/format';
import { formatOffset, parseOffset } from '../clock-offset';
import { useCameras, useSetClockOffset } from '../hooks/use-cameras';

const HOW_TO_WRITE = 'Write it with units, such as +1h 5m or -30s.';

function CameraClock({ eventId, camera }: { eventId: string; camera: EventCamera }): ReactElement {
  const { cameraId, name, photoCount, firstCapturedAt } = camera;
  const timeZone = useEventTimeZone(eventId);
  const save = useSetClockOffset(eventId);
  const [text, setText] = useState(formatOffset(camera.offsetMs));
  const [error, setError] = useState<string>();
  const offsetMs = parseOffset(text);
  const first = new Date(Date.parse(firstCapturedAt) - camera.offsetMs + (offsetMs ?? camera.offsetMs));

  function apply(): void {
    if (offsetMs === null) return setError(HOW_TO_WRITE);
    save.mutate(
      { cameraId, offsetMs },
      { onSuccess: () => toast.success(`${name}: times corrected`), onError: (cause) => setError(errorMessage(cause)) },
    );
  }

  return (
    <View className="gap-2 border-t border-line pt-4">
      <Input
        label={`${name} · ${plural(photoCount, 'photo')}`}
        placeholder="No correction"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onSubmitEditing={apply}
        onChangeText={(next) => {
          setText(next);
          setError(undefined);
        }}
      />
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="flex-1 tabular-nums">
          {`First shot: ${describeTime(first.toJSON() ?? firstCapturedAt, timeZone)}`}
        </Text>
        <Button
          label="Apply"
          variant="secondary"
          disabled={offsetMs === camera.offsetMs}
          loading={save.isPending}
          onPress={apply}
        />
      </View>
    </View>
  );
}

function Cameras({ eventId }: { eventId: string }): ReactElement {
  return (
    <QueryState query={useCameras(eventId)}>
      {(cameras) =>
        cameras.length === 0 ? (
          <EmptyState
            icon={Clock}
            title="No cameras yet"
            message="A camera is listed once one of its photos is uploaded."
          />
        ) : (
          cameras.map((camera) => <CameraClock key={camera.cameraId} eventId={eventId} camera={camera} />)
        )
      }
    </QueryState>
  );
}

export function ClocksSheet({
  eventId,
  open,
  onClose,
}: {
  eventId: string;
  open: boolean;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet open={open} onClose={onClose} title="Camera clocks">
      <Text variant="caption">
        Add time to a camera whose clock is slow (+1h 5m), or take it from one that is fast (-30s). Its past and future
        photos move into order, and the files are not changed.
      </Text>
      <Cameras eventId={eventId} />
    </Sheet>
  );
}
