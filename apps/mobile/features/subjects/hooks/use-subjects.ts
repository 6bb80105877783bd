import type {
  CandidateFace,
  MergeSuggestion,
  PhotoFace,
  Subject,
  SubjectDetails,
  SubjectList,
} from '@gallery/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { PERSISTED, queryClient } from '@/services/query-client';

/** Everything that depends on who is in which photo is keyed beneath this. */
export const subjectsKey = (eventId: string, ...rest: string[]): string[] => [
  ...eventKeys.root(eventId),
  'subjects',
  ...rest,
];

export function refreshSubjects(eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: subjectsKey(eventId) });
}

export function useSubjects(id: string): UseQueryResult<SubjectList> {
  return useQuery({
    queryKey: subjectsKey(id, 'list'),
    queryFn: () => api('GET /events/:id/clusters', { params: { id } }),
    meta: PERSISTED,
  });
}

export function useSubjectsById(eventId: string): ReadonlyMap<string, Subject> {
  const subjects = useSubjects(eventId).data?.clusters;
  return useMemo(() => new Map(subjects?.map((subject) => [subject.id, subject])), [subjects]);
}

export function useSubject(id: string, clusterId: string): UseQueryResult<SubjectDetails> {
  return useQuery({
    queryKey: subjectsKey(id, 'one', clusterId),
    queryFn: () => api('GET /events/:id/clusters/:clusterId', { params: { id, clusterId } }),
    // From the list, so that a gallery opens at once, and offline.
    placeholderData: () => {
      const list = queryClient.getQueryData<SubjectList>(subjectsKey(id, 'list'));
      const listed = list?.clusters.find((subject) => subject.id === clusterId);
      return listed && { ...listed, faces: [], lastMerged: [] };
    },
  });
}

export function useMergeSuggestions(id: string, clusterId?: string): UseQueryResult<MergeSuggestion[]> {
  return useQuery({
    queryKey: subjectsKey(id, 'suggestions', clusterId ?? 'all'),
    queryFn: async () =>
      (await api('GET /events/:id/merge-suggestions', { params: { id }, query: { clusterId } })).suggestions,
  });
}

/** Asked for once in each round and never refreshed, so that no face changes place under the user's finger. */
export function useCandidates(subject: Subject | undefined, round: number): UseQueryResult<CandidateFace[]> {
  const { eventId: id = '', id: clusterId = '' } = subject ?? {};
  return useQuery({
    queryKey: [...eventKeys.root(id), 'candidates', clusterId, round],
    queryFn: async () =>
      (await api('GET /events/:id/clusters/:clusterId/candidates', { params: { id, clusterId } })).faces,
    enabled: subject !== undefined,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function usePhotoFaces(eventId: string, photoId: string): UseQueryResult<PhotoFace[]> {
  return useQuery({
    queryKey: subjectsKey(eventId, 'faces', photoId),
    queryFn: async () => (await api('GET /photos/:id/faces', { params: { id: photoId } })).faces,
  });
}
