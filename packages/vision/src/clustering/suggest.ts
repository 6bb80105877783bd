import { type Roster, similarSubjects } from './decisions';
import type { EventFace } from './event-face';
import { countFaces, likeness, lookOf } from './looks';
import { MAYBE_SAME_PERSON, SAME_PERSON } from './similarity';

export interface FaceSuggestion {
  faceId: string;
  score: number;
}

export interface PairSuggestion {
  subjectIds: [string, string];
  score: number;
}

const STRAY_FACES = 3;

/** Unplaced faces, and those of stray subjects, that may be this person, likeliest first. */
export function suggestFor(roster: Roster, faces: EventFace[], subjectId: string, limit: number): FaceSuggestion[] {
  const looks = roster.subjects.get(subjectId) ?? [];
  const photos = new Set(faces.filter((face) => face.subjectId === subjectId).map(({ photoId }) => photoId));
  return faces
    .filter((face) => !photos.has(face.photoId) && !face.excluded.has(subjectId))
    .filter((face) => !face.subjectId || countFaces(roster.subjects.get(face.subjectId) ?? []) <= STRAY_FACES)
    .map((face) => ({ faceId: face.id, score: likeness([lookOf(face.embedding)], looks, roster.calibration) }))
    .filter(({ score }) => score >= MAYBE_SAME_PERSON)
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
}

/** Subjects that may be one person, likeliest first. */
export function suggestPairs(roster: Roster, _faces: EventFace[], limit: number): PairSuggestion[] {
  return [...roster.subjects]
    .flatMap(([id, looks]) =>
      similarSubjects(roster, looks, likeness, SAME_PERSON)
        .filter(({ subjectId }) => id < subjectId)
        .map(({ subjectId, similarity }): PairSuggestion => ({ subjectIds: [id, subjectId], score: similarity })),
    )
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
}
