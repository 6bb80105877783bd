import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { openPicks, useSentPicks } from '../hooks/use-sent-picks';

/** One line for each choice that the photographer has not opened yet. */
export function SentPicks({ className }: { className?: string }): ReactNode {
  return useSentPicks()?.map((picks) => (
    <Notice
      key={picks.id}
      className={className}
      icon={Heart}
      message={`${picks.name} sent their picks for ${picks.eventName}.`}
      action={{ label: 'Open book', onPress: () => openPicks(picks) }}
    />
  ));
}
