import type { PhotoPatch } from '@gallery/contract';
import { isHeld } from '@gallery/contract/rules';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useExport } from '@/features/exports/hooks/use-export';
import { ActionBar, type BarAction } from '@/features/photos/components/action-bar';
import type { Tile } from '@/features/photos/feed/tiles';

const SLIDE_MS = 180;

export const areAllHidden = (tiles: readonly Tile[]): boolean =>
  tiles.length > 0 && tiles.every(({ photo }) => photo?.hidden);

interface SelectionActionsProps {
  eventId: string;
  tiles: readonly Tile[];
  deleted: boolean;
  onChange: (patch: PhotoPatch) => void;
}

export function SelectionActions({ eventId, tiles, deleted, onChange }: SelectionActionsProps): ReactElement {
  const { exportPhotos, exportSheet } = useExport(eventId);
  const actions: BarAction[] = deleted
    ? [{ label: 'Restore', icon: ArchiveRestore, onPress: () => onChange({ deleted: false }) }]
    : [
        { label: 'Keep', icon: Check, onPress: () => onChange({ cullState: 'kept' }) },
        { label: 'Reject', icon: X, onPress: () => onChange({ cullState: 'rejected' }) },
        areAllHidden(tiles)
          ? { label: 'Show to guests', short: 'Show', icon: Eye, onPress: () => onChange({ hidden: false }) }
          : { label: 'Hide from guests', short: 'Hide', icon: EyeOff, onPress: () => onChange({ hidden: true }) },
        {
          label: 'Download',
          icon: Download,
          onPress: () => exportPhotos(tiles.flatMap(({ photo }) => photo?.id ?? [])),
        },
        { label: 'Delete', icon: Trash2, destructive: true, onPress: () => onChange({ deleted: true }) },
      ];
  if (tiles.some(({ photo }) => photo && isHeld(photo))) {
    actions.unshift({ label: 'Release', icon: Send, onPress: () => onChange({ released: true }) });
  }
  return (
    <Animated.View entering={SlideInDown.duration(SLIDE_MS)}>
      <ActionBar label="Selected photos" actions={actions} disabled={tiles.length === 0} />
      {exportSheet}
    </Animated.View>
  );
}
