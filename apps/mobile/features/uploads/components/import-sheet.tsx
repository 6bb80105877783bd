import FileImage from 'lucide-react-native/icons/file-image';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, Sheet, Text, toast } from '@/components/ui';
import { importFiles } from '../services/importer';
import { CAN_DROP_FILES, IMPORT_SOURCES, type ImportSource, pickFiles } from '../services/pickers';

const SOURCES = {
  library: { label: 'Photo library', icon: Images },
  files: { label: 'Choose files', icon: FileImage },
  folder: { label: 'Choose a folder', icon: FolderOpen },
};

interface ImportSheetProps {
  eventId: string;
  open: boolean;
  onClose: () => void;
}

export function ImportSheet({ eventId, open, onClose }: ImportSheetProps): ReactElement {
  function pick(source: ImportSource): void {
    onClose();
    pickFiles(source)
      .then((files) => importFiles(eventId, files))
      .catch(toast.error);
  }

  return (
    <Sheet open={open} onClose={onClose} title="Import photos">
      <View className="-mx-4">
        {IMPORT_SOURCES.map((source) => (
          <ListRow key={source} {...SOURCES[source]} onPress={() => pick(source)} />
        ))}
      </View>
      <Text variant="caption">
        JPEG, PNG, WebP, HEIF, AVIF, TIFF and RAW. Photos that the event already has are skipped, and an edited one
        replaces its shot.
        {CAN_DROP_FILES && ' You can also drop files or a folder on the event.'}
      </Text>
    </Sheet>
  );
}
