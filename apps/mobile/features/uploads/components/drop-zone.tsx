import { useFocusEffect } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, toast } from '@/components/ui';
import { importFiles } from '../services/importer';
import { watchDrops } from '../services/pickers';

/** Imports what is dropped anywhere on the window, and covers its parent while files hover. */
export function DropZone({ eventId }: { eventId: string }): ReactElement | null {
  const [hovering, setHovering] = useState(false);
  useFocusEffect(
    useCallback(
      () =>
        watchDrops({
          onHover: setHovering,
          onDrop: (dropped) =>
            dropped
              .then((files) => (files.length > 0 ? importFiles(eventId, files) : toast.info('That folder is empty.')))
              .catch(toast.error),
        }),
      [eventId],
    ),
  );
  if (!hovering) return null;
  return (
    <View className="pointer-events-none absolute inset-3 rounded-2xl border-2 border-dashed border-faint bg-canvas/95">
      <EmptyState icon={ImagePlus} title="Drop to import" message="Files and whole folders" />
    </View>
  );
}
