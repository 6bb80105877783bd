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
  consent:
    "I agree that my selfie is compared with the faces in this gallery's photos. It is used once and is not stored.",
  consentMissing: 'Tick the box to agree first.',
  searching: 'Looking for you…',
  noMatchTitle: 'No photos found yet',
  noMatch: 'Photos keep arriving, so try again later, or try another selfie.',
  ended: 'Your match has ended. Take a new selfie to find your photos again.',
  forgetTitle: 'Forget this match?',
  forget: 'This device will stop showing your photos. You can find them again with a new selfie.',
  offline: "You're offline. New photos appear once you reconnect.",
} as const;

export function describeFailure(error: Error): string {
  return hasStatus(error, 0) ? "You're offline, or the gallery cannot be reached. Try again." : error.message;
}

/** An event's date is a day, not an instant: it must not slip in the guest's time zone. */
export function formatEventDate(date: string): string {
  return new Date(`${date}T00:00:00Z`).toLocaleDateString(undefined, { dateStyle: 'long', timeZone: 'UTC' });
}
