import { router } from 'expo-router';
import { toast } from '@/components/ui';
import { api } from '@/services/api';

export function openSubjects(eventId: string): void {
  router.push(`/event/${eventId}/subjects`);
}

export function openSubject(eventId: string, subjectId: string): void {
  router.push(`/event/${eventId}/subjects/${subjectId}`);
}

export function openBooks(eventId: string): void {
  router.push(`/event/${eventId}/book`);
}

export function backToBooks(eventId: string): void {
  router.dismissTo(`/event/${eventId}/book`);
}

export function showBook(eventId: string, bookId: string): void {
  router.push(`/event/${eventId}/book/${bookId}`);
}

/** Opens the book that these people have, or starts one. */
export function openBookOf(id: string, subjectIds: string[]): void {
  api('POST /events/:id/books', { params: { id }, body: { subjectIds } }).then(
    (book) => showBook(id, book.id),
    toast.error,
  );
}
