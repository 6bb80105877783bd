import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Card, Section, Sheet, Text } from '@/components/ui';

const GROUPS: Record<string, [action: string, keys: string][]> = {
  'Selected or open photos': [
    ['Keep', 'K'],
    ['Reject', 'X'],
    ['Let culling decide', 'U'],
    ['Release to guests', 'R'],
    ['Hide from guests, or show', 'H'],
    ['Delete', 'Delete'],
    ['Undo', 'Ctrl or ⌘ Z'],
  ],
  Grid: [
    ['Move the selection', '← → ↑ ↓'],
    ['Open the selected photo', 'O'],
    ['Select a range', 'Shift click'],
    ['Select all', 'Ctrl or ⌘ A'],
    ['Stop selecting', 'Esc'],
    ['All, Kept, Rejected, Edited, Deleted', '1 to 5'],
    ['Close calls, Waiting, Finished', '6 to 8'],
    ['Larger and smaller tiles', '+ −'],
  ],
  Viewer: [
    ['Previous and next', '← →'],
    ['Zoom to 100%', 'Z'],
    ['Details', 'I'],
    ['Edit', 'E'],
  ],
};

export function ShortcutsSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet open={open} onClose={onClose} title="Keyboard shortcuts">
      {Object.entries(GROUPS).map(([title, shortcuts]) => (
        <Section key={title} title={title}>
          <Card className="gap-1.5">
            {shortcuts.map(([action, keys]) => (
              <View key={action} className="flex-row items-center justify-between gap-4">
                <Text variant="label">{action}</Text>
                <Badge label={keys} />
              </View>
            ))}
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
