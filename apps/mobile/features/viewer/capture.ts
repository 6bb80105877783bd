import type { CaptureDetails } from '@gallery/contract';

/** Cameras write fractions up to a quarter of a second, and decimals from there. */
const FRACTIONS_UP_TO_SECONDS = 0.25;

const trimmed = (value: number): number => Number(value.toFixed(1));

export function describeExposure({ focalLength, aperture, exposureSeconds: seconds, iso }: CaptureDetails): string {
  return [
    focalLength && `${trimmed(focalLength)} mm`,
    aperture && `f/${trimmed(aperture)}`,
    seconds && (seconds <= FRACTIONS_UP_TO_SECONDS ? `1/${Math.round(1 / seconds)} s` : `${trimmed(seconds)} s`),
    iso && `ISO ${iso}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** As the clocks at the event showed it, wherever the reader is. */
export function describeTime(iso: string, timeZone: string | undefined, withDay = true): string {
  return new Date(iso).toLocaleString('en-GB', {
    ...(withDay && { dateStyle: 'medium' }),
    timeStyle: 'medium',
    timeZone,
  });
}
