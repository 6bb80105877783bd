// A large event takes seconds, which the thread that answers requests cannot spare.
import type { Roster } from './decisions';
import type { EventFace } from './event-face';
import { settleEvent, type Settlement } from './settle';
import { type FaceSuggestion, type PairSuggestion, suggestFor, suggestPairs } from './suggest';

export interface EventInput {
  roster: Roster;
  faces: EventFace[];
}

export const settleFaces = ({ roster, faces }: EventInput): Settlement => settleEvent(roster, faces);

export const rankFaces = (input: EventInput & { subjectId: string; limit: number }): FaceSuggestion[] =>
  suggestFor(input.roster, input.faces, input.subjectId, input.limit);

export const rankPairs = (input: EventInput & { limit: number }): PairSuggestion[] =>
  suggestPairs(input.roster, input.faces, input.limit);
