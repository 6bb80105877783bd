import type { TetherSessionRecord } from '@gallery/contract';
import { BRAND_NAMES, type TetherState } from '@gallery/tether';
import type { StateTone } from '@/components/ui/badge';

export const STATES: Record<TetherState, { label: string; tone: StateTone }> = {
  idle: { label: 'Not connected', tone: 'muted' },
  connecting: { label: 'Connecting…', tone: 'warning' },
  connected: { label: 'Connected', tone: 'success' },
  lost: { label: 'Reconnecting…', tone: 'warning' },
  closed: { label: 'Disconnected', tone: 'muted' },
};

export type Link = TetherSessionRecord['link'];

export const LINK_NAMES: Record<Link, string> = { usb: 'USB', wifi: 'Wi-Fi', ftp: 'FTP' };

export function cameraName({
  model,
  brand,
  shooter,
}: Pick<TetherSessionRecord, 'model' | 'brand'> & { shooter?: string | null }): string {
  const camera = model ?? (brand ? `${BRAND_NAMES[brand]} camera` : 'camera');
  return shooter ? `${shooter}’s ${camera}` : camera;
}
