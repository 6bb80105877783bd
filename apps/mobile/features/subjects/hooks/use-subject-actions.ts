import type { PhotoFace, Subject, SubjectDetails, SubjectPatch } from '@gallery/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm, toast } from '@/components/ui';
import { api } from '@/services/api';
import { haptics } from '@/services/haptics';
import { plural } from '@/utils/format';
import { openSubject } from '../navigation';
import { joinLabels, mergeOrder } from '../subject-list';
import { refreshSubjects } from './use-subjects';

type Named = Pick<Subject, 'id' | 'label'>;
type Placed = Pick<PhotoFace, 'photoId'> & Partial<Pick<PhotoFace, 'id' | 'box'>>;

/** Each asks first where it should, reports its own failure, and resolves to whether it was done. */
export interface SubjectActions {
  busy: boolean;
  merge(subjects: readonly Subject[], options?: { ask: boolean }): Promise<boolean>;
  markDifferent(pair: [string, string]): Promise<boolean>;
  split(subject: Named, photoIds: string[]): Promise<boolean>;
  remove(subject: Named, faces: readonly Placed[]): Promise<boolean>;
  add(subject: Named, faces: readonly Placed[]): Promise<boolean>;
  startFrom(face: PhotoFace): Promise<boolean>;
  setCover(subject: Named, coverPhotoId: string | null): Promise<boolean>;
  setHidden(subjects: readonly Named[], hidden: boolean): Promise<boolean>;
  erase(subject: Named): Promise<boolean>;
}

const MAX_NAMED = 3;
const naming = (subjects: readonly Named[]): string =>
  subjects.length > MAX_NAMED ? plural(subjects.length, 'subject') : joinLabels(subjects);

export function useRenameSubject(id: string, clusterId: string): UseMutationResult<SubjectDetails, Error, string> {
  return useMutation({
    mutationFn: (label) => api('PATCH /events/:id/clusters/:clusterId', { params: { id, clusterId }, body: { label } }),
    onSuccess: () => refreshSubjects(id),
  });
}

export function useSubjectActions(id: string): SubjectActions {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onSuccess: () => haptics.success(),
    // A change of several steps may have failed halfway, so the screens are refreshed either way.
    onError: (error) => toast.error(error),
    onSettled: () => refreshSubjects(id),
  });
  const run = (work: () => Promise<unknown>): Promise<boolean> =>
    mutateAsync(work).then(
      () => true,
      () => false,
    );
  const at = ({ id: clusterId }: Named): { params: { id: string; clusterId: string } } => ({
    params: { id, clusterId },
  });
  const patch = (subject: Named, body: SubjectPatch): Promise<unknown> =>
    api('PATCH /events/:id/clusters/:clusterId', { ...at(subject), body });
  const hasLink = async (subject: Named): Promise<boolean> =>
    (await api('GET /events/:id/clusters/:clusterId/link', at(subject))).url !== null;

  const add: SubjectActions['add'] = (subject, faces) =>
    run(async () => {
      for (const { photoId, id: faceId, box } of faces) {
        const body = { photoId, faceId: box ? faceId : undefined };
        await api('POST /events/:id/clusters/:clusterId/add', { ...at(subject), body });
      }
      toast.success(`${plural(faces.length, 'photo')} added to ${subject.label}`);
    });

  const unmerge = (target: Named, body: { clusterIds: string[] }): Promise<boolean> =>
    run(async () => {
      await api('POST /events/:id/clusters/:clusterId/unmerge', { ...at(target), body });
      toast.success('Separate again. Each keeps the private link that they had.');
    });

  return {
    busy: isPending,
    add,

    async merge(subjects, { ask } = { ask: true }) {
      const [target, ...others] = mergeOrder(subjects) as [Subject, ...Subject[]];
      const question = {
        title: `Merge ${naming(others)} into ${target.label}?`,
        message: 'Anyone who has a link or a match to one of them will see the photos of all of them.',
        confirmLabel: 'Merge',
      };
      if (ask && !(await confirm(question))) return false;
      return run(async () => {
        const body = { clusterIds: others.map((other) => other.id) };
        const merged = await api('POST /events/:id/clusters/:clusterId/merge', { ...at(target), body });
        toast.success(`Merged into ${merged.label}`, { label: 'Undo', onPress: () => void unmerge(target, body) });
      });
    },

    markDifferent: (clusterIds) =>
      run(() => api('POST /events/:id/merge-suggestions/dismiss', { params: { id }, body: { clusterIds } })),

    async split(subject, photoIds) {
      const agreed = await confirm({
        title: `Move ${plural(photoIds.length, 'photo')} to a new subject?`,
        message: `The private link of ${subject.label} will stop working, and guests who matched will need a new selfie.`,
        confirmLabel: 'Split',
      });
      if (!agreed) return false;
      return run(async () => {
        const made = await api('POST /events/:id/clusters/:clusterId/split', { ...at(subject), body: { photoIds } });
        toast.success(`Moved to ${made.label}`, { label: 'Open', onPress: () => openSubject(id, made.id) });
      });
    },

    remove: (subject, faces) =>
      run(async () => {
        const body = { photoIds: faces.map(({ photoId }) => photoId) };
        const hadLink = await hasLink(subject);
        await api('POST /events/:id/clusters/:clusterId/remove', { ...at(subject), body });
        // The server ends it when a person has left, and not just a stray photo.
        const ending = hadLink && !(await hasLink(subject)) ? '. Their private link has ended: make a new one.' : '';
        const undo = { label: 'Undo', onPress: () => void add(subject, faces) };
        toast.success(`${plural(faces.length, 'photo')} taken out of ${subject.label}${ending}`, undo);
      }),

    startFrom: (face) =>
      run(async () => {
        const made = await api('POST /events/:id/clusters', { params: { id }, body: { faceId: face.id } });
        toast.success(`${made.label} added`);
      }),

    setCover: (subject, coverPhotoId) =>
      run(async () => {
        await patch(subject, { coverPhotoId });
        toast.success('Cover changed');
      }),

    async setHidden(subjects, hidden) {
      const question = {
        title: `Hide ${naming(subjects)}?`,
        message: 'Find Me will not match them, and their private links stop working. Their photos stay in the gallery.',
        confirmLabel: 'Hide',
      };
      if (hidden && !(await confirm(question))) return false;
      return run(async () => {
        for (const subject of subjects) await patch(subject, { hidden });
        toast.success(`${naming(subjects)} ${hidden ? 'hidden' : 'shown again'}`);
      });
    },

    async erase(subject) {
      const agreed = await confirm({
        title: `Erase the face data of ${subject.label}?`,
        message:
          'Their face data, name and private link are erased for good. The photos stay. ' +
          'Nothing is kept to recognise them by, so photos uploaded later will list them as a new subject that Find Me can match. ' +
          'If more are to come, use Hide for now and erase after the last upload.',
        confirmLabel: 'Erase',
        destructive: true,
      });
      if (!agreed) return false;
      return run(async () => {
        await api('DELETE /events/:id/clusters/:clusterId', at(subject));
        toast.success('Face data erased');
      });
    },
  };
}
