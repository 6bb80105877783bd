// The product's numbers and plan rules. Nothing here imports zod, so the guest page can use it.

export * from './photo-files';

export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export const CULL_REASONS = ['blink', 'blur', 'exposure', 'duplicate'] as const;
export type CullReason = (typeof CULL_REASONS)[number];

/** A score strictly above its threshold rejects the photo. */
export const CULL_THRESHOLDS: Record<Sensitivity, number> = { low: 0.8, medium: 0.6, high: 0.4 };
export const BURST_WINDOW_MS = 3000;

/** On the calibrated scale, not the model's raw cosine. */
export const MATCH_SIMILARITY = 0.75;

export const PARALLEL_UPLOADS = 3;
export const UPLOAD_RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000, 32_000] as const;
export const MAX_FILE_BYTES = 300 * 1024 * 1024;
export const MAX_PIXELS = 200_000_000;
export const MAX_PREVIEW_BYTES = 2 * 1024 * 1024;
/** The long edge of the picture that viewers show and analysis reads. */
export const PREVIEW_EDGE = 2048;
/** An A4 page at about 200 dots an inch. */
export const MIN_PRINT_EDGE = 2400;

export const STREAM_POLL_MS = 5000;
export const BATCH_CHUNK = 20;

export const BRANDS = ['canon', 'sony', 'nikon', 'fujifilm'] as const;
export type Brand = (typeof BRANDS)[number];
export const TETHER_RETRY_MS = 5000;
export const TETHER_GIVE_UP_MS = 60_000;
/** A tethering device reports at least this often; after three missed reports its session counts as closed. */
export const TETHER_REPORT_MS = 30_000;

export type Plan = 'free' | 'premium';

/** Premium without an end date was granted by the operator and does not lapse. */
export function hasPremium(user: { plan: Plan; premiumUntil: string | Date | null }, now = Date.now()): boolean {
  return user.plan === 'premium' && (user.premiumUntil === null || new Date(user.premiumUntil).getTime() > now);
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
