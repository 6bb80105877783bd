import {
  ApiError,
  type LinkChoice,
  type PhotoFace,
  type Subject,
  type SubjectDetails,
  type SubjectPatch,
} from '@gallery/contract';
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
  undoMerge(subject: Pick<SubjectDetails, 'id' | 'label' | 'lastMerged'>): Promise<boolean>;
  markDifferent(pair: [string, string]): Promise<boolean>;
  split(subject: Named, photoIds: string[]): Promise<boolean>;
  remove(subject: Named, faces: readonly Placed[]): Promise<boolean>;
  add(subject: Named, faces: readonly Placed[]): Promise<boolean>;
  answer(subject: Named, yes: readonly PhotoFace[], no: readonly PhotoFace[]): Promise<boolean>;
  startFrom(face: PhotoFace): Promise<boolean>;
  setCover(subject: Named, coverPhotoId: string | null): Promise<boolean>;
  setHidden(subjects: readonly Named[], hidden: boolean): Promise<boolean>;
  erase(subject: Named): Promise<boolean>;
}

class Cancelled extends Error {}

const MAX_NAMED = 3;
const naming = (subjects: readonly Named[]): string =>
  subjects.length > MAX_NAMED ? plural(subjects.length, 'subject') : joinLabels(subjects);

/** The server refuses it when this is no longer the person, or the name, that was on the screen. */
export function useRenameSubject({
  eventId: id,
  id: clusterId,
  label: ifLabel,
}: Subject): UseMutationResult<SubjectDetails, Error, string> {
  return useMutation({
    mutationFn: (label) =>
      api('PATCH /events/:id/clusters/:clusterId', { params: { id, clusterId }, body: { label, ifLabel } }),
    onSuccess: () => refreshSubjects(id),
  });
}

function mergeQuestion([target, ...others]: [Subject, ...Subject[]]): Parameters<typeof confirm>[0] & {
  hides: boolean;
} {
  const hidden = [target, ...others].filter((each) => each.hidden && !each.hiddenWith);
  const visible = [target, ...others].filter((each) => !each.hidden);
  const hides = hidden.length > 0 && visible.length > 0;
  return {
    hides,
    title: `Merge ${naming(others)} into ${target.label}?`,
    message: hides
      ? `${naming(hidden)} is hidden, so ${naming(visible)} will be hidden too: Find Me will not match them, and their private links stop working.`
      : 'Anyone who has a link or a match to one of them will see the photos of all of them.',
    confirmLabel: hides ? 'Merge and hide' : 'Merge',
  };
}

/** Sends a change that takes photos from a subject, and asks what to do if that leaves a link in doubt. */
async function askingAboutLinks(send: (links?: LinkChoice) => Promise<unknown>): Promise<LinkChoice | 'unasked'> {
  try {
    await send();
    return 'unasked';
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'link_in_doubt') throw error;
    let links: LinkChoice | undefined;
    const alternative = { label: 'Keep the link', onPress: () => void (links = 'keep') };
    const question = { title: 'End their link?', message: error.message, confirmLabel: 'End the link', alternative };
    if (await confirm(question)) links = 'end';
    if (!links) throw new Cancelled();
    await send(links);
    return links;
  }
}

export function useSubjectActions(id: string): SubjectActions {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onSuccess: () => haptics.success(),
    // A change of several steps may have failed halfway, so the screens are refreshed either way.
    onError: (error) => void (error instanceof Cancelled || toast.error(error)),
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

  const add: SubjectActions['add'] = (subject, faces) =>
    run(async () => {
      for (const { photoId, id: faceId, box } of faces) {
        const body = { photoId, faceId: box ? faceId : undefined };
        await askingAboutLinks((links) =>
          api('POST /events/:id/clusters/:clusterId/add', { ...at(subject), body: { ...body, links } }),
        );
      }
      toast.success(`${plural(faces.length, 'photo')} added to ${subject.label}`);
    });

  const undoMerge: SubjectActions['undoMerge'] = (target) =>
    run(async () => {
      const body = { clusterIds: target.lastMerged.map((part) => part.id) };
      await api('POST /events/:id/clusters/:clusterId/unmerge', { ...at(target), body });
      toast.success('Separate again');
    });

  const remove: SubjectActions['remove'] = (subject, faces) =>
    run(async () => {
      const photoIds = faces.map(({ photoId }) => photoId);
      const choice = await askingAboutLinks((links) =>
        api('POST /events/:id/clusters/:clusterId/remove', { ...at(subject), body: { photoIds, links } }),
      );
      const ending = choice === 'end' ? ', and the link ended' : '';
      const undo = { label: 'Undo', onPress: () => void add(subject, faces) };
      toast.success(`${plural(faces.length, 'photo')} taken out of ${subject.label}${ending}`, undo);
    });

  return {
    busy: isPending,
    remove,
    add,
    undoMerge,

    answer: (subject, yes, no) =>
      run(async () => {
        const body = { yes: yes.map((face) => face.id), no: no.map((face) => face.id) };
        await api('POST /events/:id/clusters/:clusterId/answers', { ...at(subject), body });
        const undo = { label: 'Undo', onPress: () => void remove(subject, yes) };
        if (yes.length > 0) toast.success(`${plural(yes.length, 'photo')} added to ${subject.label}`, undo);
      }),

    async merge(subjects, { ask } = { ask: true }) {
      const [target, ...others] = mergeOrder(subjects) as [Subject, ...Subject[]];
      const { hides, ...question } = mergeQuestion([target, ...others]);
      if ((ask || hides) && !(await confirm(question))) return false;
      return run(async () => {
        const body = { clusterIds: others.map((other) => other.id) };
        const merged = await api('POST /events/:id/clusters/:clusterId/merge', { ...at(target), body });
        toast.success(`Merged into ${merged.label}${merged.hidden ? ', who is hidden' : ''}`, {
          label: 'Undo',
          onPress: () => void undoMerge(merged),
        });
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
          'Their face data, name and private link are erased for good, and they are left out of later photos too. The photos stay.',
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
