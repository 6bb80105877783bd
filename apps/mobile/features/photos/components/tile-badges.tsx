import { palette } from '@gallery/contract/palette';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { REASONS } from '../reasons';
import { useUploads } from '@/features/uploads/stores/upload-store';
import { hasRaw, isSmallRaw } from '../describe';
import { type Tile, uploadStateOf } from '../feed/tiles';

// Marks lie on a photo, so they are light on dark in both themes. Plain styles keep a grid of them cheap to draw.
const { success, warning, danger, ink } = palette.dark;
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

interface BadgeProps {
  tile: Tile;
  narrow: boolean;
}

function CullMark({ tile, narrow }: BadgeProps): ReactElement {
  const { photo } = tile;
  const brief = uploadStateOf(tile) !== 'uploaded';
  const mark = (icon: LucideIcon, color: string, label?: string): ReactElement => (
    <Mark icon={icon} color={color} label={brief ? undefined : label} narrow={narrow} />
  );
  if (photo?.userOverride) {
    return photo.cullState === 'kept' ? mark(UserCheck, success, 'Kept') : mark(UserX, danger, 'Rejected');
  }
  if (photo?.analysis === 'failed') return mark(TriangleAlert, warning, 'Unreadable');
  if (photo?.cullState === 'kept') return mark(Check, success);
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

function UploadMark({ tile, narrow }: BadgeProps): ReactElement {
  const state = uploadStateOf(tile);
  if (state === 'uploaded') return <Mark icon={CloudCheck} />;
  if (state === 'uploading') return <ProgressMark uploads={tile.uploads} />;
  if (state === 'queued') return <Mark icon={Clock} color={warning} label="Queued" narrow={narrow} />;
  const canRetry = tile.uploads.some((item) => item.state === 'failed');
  return <Mark urgent icon={canRetry ? RotateCw : TriangleAlert} label={canRetry ? 'Retry' : 'Failed'} />;
}

/** For the eye only: the tile's own label says the same. */
export function TileBadges({ tile, narrow }: BadgeProps): ReactElement {
  const { photo } = tile;
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.row}>
        {hasRaw(tile) && <Mark label="RAW" />}
        {photo && isSmallRaw(photo) && <Mark label="Small" />}
        {photo?.currentEditId ? <Mark icon={WandSparkles} /> : null}
        {photo?.hidden && <Mark icon={EyeOff} />}
      </View>
      <View style={[styles.row, styles.apart]}>
        <CullMark tile={tile} narrow={narrow} />
        <UploadMark tile={tile} narrow={narrow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, justifyContent: 'space-between', padding: 5, pointerEvents: 'none' },
  row: { flexDirection: 'row', gap: 3 },
  apart: { justifyContent: 'space-between' },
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
  labelled: { paddingHorizontal: 6, flexShrink: 1 },
  urgent: { backgroundColor: palette.light.danger },
  label: { flexShrink: 1, color: ink, fontSize: 11, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
