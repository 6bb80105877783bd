import type { Photo, PhotoPatch } from '@gallery/contract';
import { palette } from '@gallery/contract/palette';
import { isHeld } from '@gallery/contract/rules';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn, Text } from '@/components/ui';

interface BarButtonProps {
  label: string;
  icon: LucideIcon;
  /** Set on the buttons that show the verdict. */
  chosen?: boolean;
  /** The next step, filled as a chosen one is. */
  main?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** The kit's buttons take their icon colour from the theme, and the viewer is dark in both. */
function BarButton({ label, icon: Glyph, chosen, main = chosen, disabled, onPress }: BarButtonProps): ReactElement {
  const tone = main ? 'on-primary' : 'ink';
  return (
    <Pressable
      role="button"
      aria-pressed={chosen}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        'min-h-12 flex-1 flex-row items-center justify-center gap-1.5 rounded-xl px-1 active:opacity-60',
        main ? 'bg-primary' : 'bg-control',
        disabled && 'opacity-40',
      )}
    >
      <Glyph aria-hidden size={18} color={palette.dark[tone]} />
      <Text variant="label" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </Pressable>
  );
}

interface ViewerBarProps {
  photo: Photo | null;
  /** No verdict is taken. */
  disabled: boolean;
  onChange: (patch: PhotoPatch) => void;
  onEdit: () => void;
}

export function ViewerBar({ photo, disabled, onChange, onEdit }: ViewerBarProps): ReactElement {
  const verdict = (label: string, icon: LucideIcon, cullState: 'kept' | 'rejected'): ReactElement => (
    <BarButton
      label={label}
      icon={icon}
      chosen={photo?.cullState === cullState}
      disabled={disabled || !photo}
      onPress={() => onChange({ cullState })}
    />
  );
  return (
    <View className="w-full max-w-md flex-row gap-2 self-center px-5">
      {photo?.deleted ? (
        <BarButton label="Restore" icon={ArchiveRestore} onPress={() => onChange({ deleted: false })} />
      ) : (
        <>
          {verdict('Reject', X, 'rejected')}
          {photo && isHeld(photo) ? (
            <BarButton
              main
              label="Release"
              icon={Send}
              disabled={disabled}
              onPress={() => onChange({ released: true })}
            />
          ) : (
            verdict('Keep', Check, 'kept')
          )}
          <BarButton label="Edit" icon={SlidersHorizontal} disabled={!photo?.previewUrl} onPress={onEdit} />
        </>
      )}
    </View>
  );
}
