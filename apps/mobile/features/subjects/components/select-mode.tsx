import type { HeaderProps } from '@/components/layout/header';
import { Button } from '@/components/ui';
import type { Selection } from '@/features/stream/hooks/use-selection';

/** What takes the header's place while something is being selected; nothing otherwise. */
export function selectModeHeader<Item>(selection: Selection<Item>, shown: Item[]): Partial<HeaderProps> {
  if (!selection.ids) return {};
  const chosen = new Set(selection.items);
  const hasAll = shown.length > 0 && shown.every((item) => chosen.has(item));
  return {
    title: `${chosen.size} selected`,
    subtitle: undefined,
    back: selection.end,
    actions: (
      <>
        <Button
          variant="ghost"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => selection.set(hasAll ? [] : shown)}
        />
        <Button variant="secondary" label="Done" onPress={selection.end} />
      </>
    ),
  };
}
