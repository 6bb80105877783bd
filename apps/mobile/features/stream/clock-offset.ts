const UNIT_MS = { d: 86_400_000, h: 3_600_000, m: 60_000, s: 1000 };
const SIGNED = /^([+\-−–]?)\s*(.*)$/s;
const CLOCK_FORM = /^(\d+):([0-5]\d):([0-5]\d)$/;
const UNIT_PART = /(\d+(?:[.,]\d+)?)\s*(d(?:ays?)?|h(?:ours?|rs?)?|m(?:in(?:ute)?s?)?|s(?:ec(?:ond)?s?)?)\s*/g;

/** Reads "+1h 5m", "-30 sec" or "1:05:00" as milliseconds. Null for anything else, such as the ambiguous "1:05". */
export function parseOffset(text: string): number | null {
  const [, sign = '', rest = ''] = SIGNED.exec(text.trim().toLowerCase())!;
  if (/^0*$/.test(rest)) return 0;
  let ms = 0;
  const unread = rest.replace(CLOCK_FORM, '$1h$2m$3s').replace(UNIT_PART, (_, amount: string, unit: string) => {
    ms += Number(amount.replace(',', '.')) * UNIT_MS[unit[0] as keyof typeof UNIT_MS];
    return '';
  });
  if (unread) return null;
  return Math.round(sign === '' || sign === '+' ? ms : -ms) || 0;
}

export function formatOffset(offsetMs: number): string {
  let rest = Math.abs(offsetMs);
  const parts = Object.entries(UNIT_MS).flatMap(([unit, ms]) => {
    const amount = unit === 's' ? rest / ms : Math.floor(rest / ms);
    rest %= ms;
    return amount ? `${amount}${unit}` : [];
  });
  return parts.length > 0 ? `${offsetMs < 0 ? '-' : '+'}${parts.join(' ')}` : '';
}
