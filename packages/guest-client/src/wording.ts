import type { GuestGallery } from '@gallery/contract';
import { plural } from '@gallery/contract/plural';
import { hasStatus } from './session';

/** What both viewers say, so that consent is asked in the same words everywhere. */
export const guestText = {
  closedTitle: 'This gallery is not open',
  closed: 'It may not be published yet, or the link has changed. Ask the photographer for the current link.',
  locked: 'Enter the password that the photographer gave you.',
  passwordMissing: 'Enter the password.',
  empty: 'No photos yet. They appear here as they are taken.',
  personalEmpty: 'No photos of you yet. They appear here as they are taken.',
  findMe: 'Take a selfie to see the photos that you are in. Face the camera, on your own, in good light.',
  consent: "I agree that my selfie is compared with the faces in this gallery's photos. It is not stored.",
  consentMissing: 'Tick the box to agree first.',
  searching: 'Looking for you…',
  noMatchTitle: 'No photos found yet',
  noMatch: 'You may not have been photographed yet.',
  keepLooking: 'Keep looking for me',
  keepLookingConsent:
    'I agree that this device keeps a sealed description of my face for up to two days, and has it compared with new photos of this gallery. The server does not store it.',
  looking: 'Looking for you. Your photos will appear here, even if you close this and come back.',
  unreachable: "You're offline, or the gallery cannot be reached. Try again.",
  serverProblem: "The gallery's server has a problem. Try again.",
  forgetTitle: 'Forget this match?',
  forget: 'This device will stop showing your photos. You can find them again with a new selfie.',
} as const;

/** In place of the photos, where the gallery's own link lists none. */
export function doorstepText({ findMe }: GuestGallery): string {
  return findMe
    ? 'Each guest sees only their own photos here. Take a selfie to find yours.'
    : 'These photos open by private link. Ask the photographer for yours.';
}

export function endedText({ findMe }: GuestGallery): string {
  return findMe
    ? 'Your match has ended. Take a new selfie to find your photos again.'
    : 'The photographer has switched Find Me off.';
}

export function searchingText(ahead = 0): string {
  return ahead > 0 ? `You are in line, behind ${plural(ahead, 'guest')}.` : guestText.searching;
}

export function pendingText(photos: { originalPending: boolean }[] = []): string | null {
  const count = photos.filter((photo) => photo.originalPending).length;
  return count > 0 ? `Download all leaves out ${plural(count, 'photo')} still on the way in full size.` : null;
}

/** Over photos that could not be brought up to date. */
export function describeInterruption(error: Error): string {
  return hasStatus(error, 0)
    ? "You're offline. New photos appear once you reconnect."
    : "The gallery's server has a problem. New photos appear once it is back.";
}

export function describeFailure(error: Error): string {
  if (hasStatus(error, 0)) return guestText.unreachable;
  // These come from a proxy, and have no words that a guest could use.
  return hasStatus(error, 502, 504) ? guestText.serverProblem : error.message;
}

/** An event's date is a day, not an instant: it must not slip in the guest's time zone. */
export function formatEventDate(date: string): string {
  return new Date(`${date}T00:00:00Z`).toLocaleDateString(undefined, { dateStyle: 'long', timeZone: 'UTC' });
}
