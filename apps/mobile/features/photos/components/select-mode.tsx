import type { HeaderProps } from '@/components/layout/header';
import { Button } from '@/components/ui';
import type { Selection } from '../hooks/use-selection';

/**
 * What takes the header's place while something is being selected; nothing otherwise. Until a list is `complete`,
 * "all" would mean only a part of it.
 */
export function selectModeHeader<Item extends { id: string }>(
  { ids, items, set, end }: Selection<Item>,
  shown: readonly Item[],
  complete = true,
): Partial<HeaderProps> {
  if (!ids) return {};
  const hasAll = shown.length > 0 && shown.every(({ id }) => ids.has(id));
  return {
    title: `${items.length.toLocaleString('en')} selected`,
    subtitle: undefined,
    onDone: end,
    actions: (
      <Button
        variant="ghost"
        className="px-2.5"
        label={hasAll ? 'Select none' : 'Select all'}
        disabled={!complete}
        onPress={() => set(hasAll ? [] : shown)}
      />
    ),
  };
}
