import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';

export function PremiumBadge(): ReactElement {
  return <Badge label="Premium" icon={Lock} />;
}
