import { placeFaces, type Roster } from './decisions';
import type { EventFace } from './event-face';

export interface Settlement {
  /** For faces that had no subject. */
  joins: { faceId: string; subjectId: string }[];
  merges: [string, string][];
}

/** What the whole event shows that no single photo did. */
export function settleEvent(roster: Roster, faces: EventFace[]): Settlement {
  const photos = new Map<string, EventFace[]>();
  for (const face of faces) photos.set(face.photoId, [...(photos.get(face.photoId) ?? []), face]);
  const joins = [...photos.values()].flatMap((all) => {
    const loose = all.filter(({ subjectId }) => !subjectId);
    const present = all.flatMap(({ subjectId }) => subjectId ?? []);
    return placeFaces(roster, loose, present).flatMap((placement, index) =>
      placement.kind === 'join' ? { faceId: loose[index]!.id, subjectId: placement.subjectId } : [],
    );
  });
  return { joins, merges: [] };
}
