import { router } from 'expo-router';

export function openSubjects(eventId: string): void {
  router.push(`/event/${eventId}/subjects`);
}

export function openSubject(eventId: string, subjectId: string): void {
  router.push(`/event/${eventId}/subjects/${subjectId}`);
}

/** With no subjects, the book is of the whole event. */
export function openBook(eventId: string, subjectIds: string[] = []): void {
  router.push({ pathname: '/event/[eventId]/book', params: { eventId, subjects: subjectIds.join(',') } });
}
