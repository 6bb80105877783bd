import type { JudgedFace, Photo } from '@gallery/contract';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn, Icon, Text } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { REASONS } from '@/features/photos/reasons';
import { eyesLabel } from '../wording';

/** Room for hair and chin around the detector's box. */
const CROP_SCALE = 1.35;
const EYES_ORDER = { closed: 0, unclear: 1, open: 2 };

interface CloseUpProps {
  photo: Photo;
  face: JudgedFace;
  side: number;
}

function Mark({ icon, color }: { icon: LucideIcon; color: 'danger' | 'warning' }): ReactElement {
  return (
    <View className="rounded-full bg-canvas p-1">
      <Icon as={icon} color={color} size={14} />
    </View>
  );
}

/** A window onto the preview, which the viewer has already loaded. */
function CloseUp({ photo, face, side }: CloseUpProps): ReactElement {
  const { box } = face;
  const crop = CROP_SCALE * Math.max(box.width * photo.width, box.height * photo.height);
  const scale = side / Math.min(crop, photo.width, photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const offset = (centre: number, length: number): number =>
    -Math.min(Math.max(centre * length - side / 2, 0), length - side);
  const left = offset(box.x + box.width / 2, width);
  const top = offset(box.y + box.height / 2, height);
  const isClosed = face.eyes === 'closed';
  const isSoft = face.focus === 'soft';
  return (
    <View className="gap-1" style={{ width: side }}>
      <View className="overflow-hidden rounded-xl bg-control" style={{ width: side, height: side }}>
        {photo.previewUrl && (
          <ServerPicture
            url={photo.previewUrl}
            contentFit="fill"
            style={{ position: 'absolute', left, top, width, height }}
          />
        )}
        {(isClosed || isSoft) && (
          <View
            className={cn(
              'absolute inset-0 flex-row items-end justify-end gap-0.5 rounded-xl border-2 p-0.5',
              isClosed ? 'border-danger' : 'border-warning',
            )}
          >
            {isSoft && <Mark icon={REASONS.blur.icon} color="warning" />}
            {isClosed && <Mark icon={REASONS.blink.icon} color="danger" />}
          </View>
        )}
      </View>
      <View>
        <Text variant="tiny" tone={isClosed ? 'danger' : 'muted'} className="text-center">
          {eyesLabel(face)}
        </Text>
        {face.focus && (
          <Text variant="tiny" tone={isSoft ? 'warning' : 'muted'} className="text-center">
            {isSoft ? 'Soft at 100%' : 'Sharp at 100%'}
          </Text>
        )}
      </View>
    </View>
  );
}

interface FaceCloseUpsProps {
  photo: Photo;
  faces: JudgedFace[];
  side: number;
  limit: number;
}

/** From left to right, so that a person keeps their place across a burst. Closed eyes are never left out. */
export function FaceCloseUps({ photo, faces, side, limit }: FaceCloseUpsProps): ReactElement | null {
  if (faces.length === 0) return null;
  const shown = [...faces]
    .sort((a, b) => EYES_ORDER[a.eyes] - EYES_ORDER[b.eyes])
    .filter((face, index) => index < limit || face.eyes === 'closed')
    .sort((a, b) => a.box.x - b.box.x);
  return (
    <View className="flex-row flex-wrap gap-2">
      {shown.map((face, index) => (
        <CloseUp key={index} photo={photo} face={face} side={side} />
      ))}
      {shown.length < faces.length && (
        <View className="items-center justify-center rounded-xl bg-control" style={{ width: side, height: side }}>
          <Text variant="tiny" tone="muted">{`${faces.length - shown.length} more`}</Text>
        </View>
      )}
    </View>
  );
}
