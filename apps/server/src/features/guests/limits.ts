// A venue's guests share one address. So each device has a small allowance, and the address one that 200 can share.
// A device that has used up its own no longer counts against the address. Browsing and images are never limited.
import type { RateRule } from '../../rate-limits';

const WINDOW_SECONDS = 300;

const passwords = {
  windowSeconds: WINDOW_SECONDS,
  message: 'Too many wrong passwords. Wait five minutes and try again.',
};
export const WRONG_PASSWORDS_PER_DEVICE: RateRule = { ...passwords, name: 'guest-password-device', max: 10 };
/** Callers that name no device cannot be told apart, so they share a larger one. */
export const WRONG_PASSWORDS_WITHOUT_DEVICE: RateRule = { ...passwords, name: 'guest-password-unnamed', max: 100 };
export const WRONG_PASSWORDS_PER_ADDRESS: RateRule = { ...passwords, name: 'guest-password-address', max: 400 };

const selfies = {
  windowSeconds: WINDOW_SECONDS,
  message: 'That is a lot of selfies. Wait five minutes and try again.',
};
export const SELFIES_PER_VISITOR: RateRule = { ...selfies, name: 'selfie-visitor', max: 30 };
export const SELFIES_PER_ADDRESS: RateRule = { ...selfies, name: 'selfie-address', max: 1000 };

/** Selfies may not wait on disk, so the bytes that have arrived are capped in each process. One gallery gets a part. */
export const MAX_WAITING_SELFIE_BYTES = 384 * 1024 * 1024;
export const MAX_GALLERY_SELFIE_BYTES = 128 * 1024 * 1024;
export const SELFIE_SILENCE_MS = 20_000;
