import { palette } from '@gallery/contract/palette';
import { isHeld } from '@gallery/contract/rules';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useUploads } from '@/features/uploads/stores/upload-store';
import { hasRaw, isSmallRaw } from '../describe';
import { IS } from '../feed/counts';
import { standingOf, type Tile } from '../feed/tiles';
import { REASONS } from '../reasons';

// Marks lie on a photo, so they are light on dark in both themes. Plain styles keep a grid of them cheap to draw.
const { warning, danger, ink } = palette.dark;
const MAX_TEXT_SCALE = 1.3;

interface MarkProps {
  icon?: LucideIcon;
  label?: string;
  color?: string;
  /** Shown on a solid ground, for what the photographer must act on. */
  urgent?: boolean;
  /** A word then takes its icon's place and colour. */
  narrow?: boolean;
}

function Mark({ icon: Glyph, label, color = ink, urgent, narrow }: MarkProps): ReactElement {
  const isWordOnly = narrow && label;
  return (
    <View style={[styles.mark, label ? styles.labelled : null, urgent && styles.urgent]}>
      {Glyph && !isWordOnly && <Glyph size={13} strokeWidth={2.4} color={color} />}
      {label ? (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.label, isWordOnly ? { color } : null]}
        >
          {label}
        </Text>
      ) : null}
    </View>
  );
}

/** All is well: small and without colour, so that the eye finds the tiles where it is not. */
function QuietMark({ icon: Glyph, framed }: { icon: LucideIcon; framed: boolean }): ReactElement {
  return (
    <View style={[styles.quiet, !framed && styles.shaded]}>
      <Glyph size={framed ? 14 : 11} strokeWidth={2.4} color={framed ? palette.light.faint : ink} />
    </View>
  );
}

interface BadgeProps {
  tile: Tile;
  narrow: boolean;
  /** The two badges lie beneath the picture and not on it. */
  framed: boolean;
}

function CullMark({ tile, narrow, framed }: BadgeProps): ReactElement {
  const { photo } = tile;
  const hasRoom = ['safe', 'live'].includes(standingOf(tile));
  const mark = (icon: LucideIcon, color: string, label?: string): ReactElement => (
    <Mark icon={icon} color={color} label={hasRoom ? label : undefined} narrow={narrow} />
  );
  if (photo && IS.toCheck(photo)) return mark(TriangleAlert, warning, 'Check');
  if (photo?.userOverride && photo.cullState !== 'kept') return mark(UserX, danger, 'Rejected');
  if (photo?.analysis === 'failed' && !photo.userOverride) return mark(TriangleAlert, warning, 'Unreadable');
  if (photo && isHeld(photo)) return mark(Hourglass, warning, 'Waiting');
  if (photo?.cullState === 'kept') {
    return <QuietMark icon={photo.userOverride && !IS.finished(photo) ? UserCheck : Check} framed={framed} />;
  }
  if (photo?.cullState !== 'rejected') return mark(CircleDashed, ink);
  return mark(X, danger, photo.cullReason ? REASONS[photo.cullReason].label : 'Rejected');
}

/** Follows the store by itself, so that progress redraws this mark and not the grid. */
function ProgressMark({ uploads }: Pick<Tile, 'uploads'>): ReactElement {
  const percent = useUploads(({ sent }) => {
    const total = uploads.reduce((sum, item) => sum + item.byteSize, 0);
    const done = uploads.reduce(
      (sum, item) => sum + (item.state === 'uploaded' ? item.byteSize : (sent[item.id] ?? 0)),
      0,
    );
    return total > 0 ? Math.floor((100 * done) / total) : null;
  });
  return <Mark icon={ArrowUp} color={warning} label={percent === null ? 'Uploading' : `${percent}%`} />;
}

function UploadMark({ tile, narrow, framed }: BadgeProps): ReactElement {
  const standing = standingOf(tile);
  if (standing === 'safe') return <QuietMark icon={CloudCheck} framed={framed} />;
  if (standing === 'live') {
    return (
      <View>
        <Mark icon={Radio} color={warning} label="Live" narrow={narrow} />
      </View>
    );
  }
  if (standing === 'uploading') return <ProgressMark uploads={tile.uploads} />;
  if (standing === 'queued') return <Mark icon={Clock} color={warning} label="Queued" narrow={narrow} />;
  const canRetry = tile.uploads.some((item) => item.state === 'failed');
  return <Mark urgent icon={canRetry ? RotateCw : TriangleAlert} label={canRetry ? 'Retry' : 'Failed'} />;
}

export const BADGE_ROW_HEIGHT = 32;

/** For the eye only: the tile's own label says the same. */
export function TileBadges(props: BadgeProps): ReactElement {
  const { tile, framed } = props;
  const { photo } = tile;
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.row}>
        {photo?.editError ? <Mark urgent label="Edit failed" /> : null}
        {hasRaw(tile) && <Mark label="RAW" />}
        {photo && isSmallRaw(photo) && <Mark label="Small" />}
        {photo && IS.finished(photo) && <Mark icon={Paintbrush} />}
        {photo?.currentEditId ? <Mark icon={WandSparkles} /> : null}
        {photo?.hidden && <Mark icon={EyeOff} />}
        {photo?.shooter ? <Mark label={photo.shooter} /> : null}
      </View>
      <View style={[styles.row, styles.apart]}>
        <CullMark {...props} />
        {framed && (
          <Text numberOfLines={1} className="flex-1 text-center text-xs text-muted">
            {tile.cameraFileName}
          </Text>
        )}
        <UploadMark {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, justifyContent: 'space-between', padding: 5, pointerEvents: 'none' },
  row: { flexDirection: 'row', gap: 3 },
  apart: { minHeight: 22, alignItems: 'center', justifyContent: 'space-between' },
  mark: {
    minHeight: 22,
    minWidth: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: 11,
    backgroundColor: 'rgba(0, 0, 0, 0.8)',
  },
  quiet: { width: 18, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  shaded: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  labelled: { paddingHorizontal: 6, flexShrink: 1 },
  urgent: { backgroundColor: palette.light.danger },
  label: { flexShrink: 1, color: ink, fontSize: 11, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
