import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import type { IconColor } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  hint?: string;
  icon: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  /** The accessible name of the button that opens it. */
  label: string;
  title: string;
  actions: MenuAction[];
  icon?: LucideIcon;
  color?: IconColor;
}

export function ActionMenu({ label, title, actions, icon = EllipsisVertical, color }: ActionMenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={icon} color={color} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <View className="-mx-4">
          {actions.map((action) => (
            <ListRow
              key={action.label}
              {...action}
              trailing={null}
              onPress={() => {
                setOpen(false);
                action.onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
