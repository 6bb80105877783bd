import type { LinkKind, TetherState } from '@gallery/tether';
import type { StateTone } from '@/components/ui/badge';

export const STATES: Record<TetherState, { label: string; tone: StateTone }> = {
  idle: { label: 'Not connected', tone: 'muted' },
  connecting: { label: 'Connecting…', tone: 'warning' },
  connected: { label: 'Connected', tone: 'success' },
  lost: { label: 'Reconnecting…', tone: 'warning' },
  closed: { label: 'Disconnected', tone: 'muted' },
};

export const LINK_NAMES: Record<LinkKind, string> = { usb: 'USB', wifi: 'Wi-Fi' };
