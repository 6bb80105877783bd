import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';

export function NewShotsPill({ count, onPress }: { count: number; onPress: () => void }): ReactElement | null {
  if (count === 0) return null;
  const label = `${count.toLocaleString('en')} new`;
  return <Button label={label} icon={ArrowUp} className="absolute top-3 self-center rounded-full" onPress={onPress} />;
}
