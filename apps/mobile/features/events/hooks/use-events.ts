import type { EventPatch, GalleryEvent, NewEvent } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { api } from '@/services/api';
import { PERSISTED, queryClient } from '@/services/query-client';

export const eventKeys = {
  list: ['events'] as const,
  /** Everything about one event is keyed beneath this, and is dropped with the event. */
  root: (id: string) => ['event', id] as const,
  one: (id: string) => ['event', id, 'record'] as const,
};

function changeList(change: (events: GalleryEvent[]) => GalleryEvent[]): void {
  queryClient.setQueryData<GalleryEvent[]>(eventKeys.list, (events) => events && change(events));
  void queryClient.invalidateQueries({ queryKey: eventKeys.list });
}

/** Shows the server's latest word on an event on every screen. */
export function storeEvent(event: GalleryEvent): void {
  queryClient.setQueryData(eventKeys.one(event.id), event);
  changeList((events) =>
    events.some(({ id }) => id === event.id)
      ? events.map((old) => (old.id === event.id ? event : old))
      : [event, ...events],
  );
}

/** The event that the current route names. */
export function useEventId(): string {
  return useLocalSearchParams<{ eventId: string }>().eventId;
}

export function useEvents(): UseQueryResult<GalleryEvent[]> {
  return useQuery({
    queryKey: eventKeys.list,
    queryFn: async () => (await api('GET /events')).events,
    meta: PERSISTED,
  });
}

export function useEvent(id: string): UseQueryResult<GalleryEvent> {
  return useQuery({
    queryKey: eventKeys.one(id),
    queryFn: () => api('GET /events/:id', { params: { id } }),
    // From the list, so that an event opens at once, and offline even if it was never opened before.
    initialData: () => queryClient.getQueryData<GalleryEvent[]>(eventKeys.list)?.find((event) => event.id === id),
    initialDataUpdatedAt: 0,
    meta: PERSISTED,
  });
}

export function useCreateEvent(): UseMutationResult<GalleryEvent, Error, NewEvent> {
  return useMutation({ mutationFn: (body) => api('POST /events', { body }), onSuccess: storeEvent });
}

export function useUpdateEvent(id: string): UseMutationResult<GalleryEvent, Error, EventPatch> {
  return useMutation({
    mutationFn: (body) => api('PATCH /events/:id', { params: { id }, body }),
    onSuccess: storeEvent,
  });
}

export function useDeleteEvent(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api('DELETE /events/:id', { params: { id } }),
    onSuccess: () => {
      changeList((events) => events.filter((event) => event.id !== id));
      queryClient.removeQueries({ queryKey: eventKeys.root(id) });
    },
  });
}
