import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cable from 'lucide-react-native/icons/cable';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import Stamp from 'lucide-react-native/icons/stamp';
import Users from 'lucide-react-native/icons/users';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

interface Section {
  path: string;
  label: string;
  short?: string;
  icon: LucideIcon;
}

/** A phone's bar has no room for it, so there it is under More. */
export const BOOK = { path: 'book', label: 'Book', icon: BookOpen } as const;

/** An event's screens beside its stream, in the order of the work. */
export const SECTIONS = [
  { path: 'tether', label: 'Tether', icon: Cable },
  { path: 'culling', label: 'Cull', icon: ListChecks },
  { path: 'batch', label: 'Batch Retouch', short: 'Retouch', icon: WandSparkles },
  { path: 'subjects', label: 'Subjects', icon: Users },
  BOOK,
  { path: 'share', label: 'Share', icon: QrCode },
  { path: 'branding', label: 'Branding', icon: Stamp },
] as const satisfies Section[];
