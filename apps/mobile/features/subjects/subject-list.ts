import { FEW_KEPT_PHOTOS, type Subject } from '@gallery/contract';
import { plural } from '@/utils/format';
import { fold, search } from '@/utils/search';

/** Passers-by are listed apart, so that they do not bury the guests. */
const isListed = ({ hidden, inBackground }: Subject): boolean => !hidden && !inBackground;

export const SUBJECT_FILTERS = {
  all: { label: 'All', shows: isListed },
  unnamed: { label: 'Unnamed', shows: (subject) => isListed(subject) && subject.name === null },
  few: { label: 'Few photos', shows: (subject) => isListed(subject) && subject.keptCount < FEW_KEPT_PHOTOS },
  background: { label: 'In the background', shows: ({ hidden, inBackground }) => !hidden && inBackground },
  hidden: { label: 'Hidden', shows: ({ hidden }) => hidden },
} satisfies Record<string, { label: string; shows: (subject: Subject) => boolean }>;
export type SubjectFilter = keyof typeof SUBJECT_FILTERS;

const names = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export const SUBJECT_ORDERS = {
  most: { label: 'Most photos', compare: (a, b) => b.keptCount - a.keptCount || b.photoIds.length - a.photoIds.length },
  fewest: { label: 'Fewest photos', compare: (a, b) => a.keptCount - b.keptCount },
  name: { label: 'Name', compare: (a, b) => Number(!a.name) - Number(!b.name) || names.compare(a.label, b.label) },
  newest: { label: 'Newest', compare: (a, b) => b.number - a.number },
} satisfies Record<string, { label: string; compare: (a: Subject, b: Subject) => number }>;
export type SubjectOrder = keyof typeof SUBJECT_ORDERS;

export function sortSubjects(subjects: Subject[], order: SubjectOrder): Subject[] {
  return [...subjects].sort((a, b) => SUBJECT_ORDERS[order].compare(a, b) || a.number - b.number);
}

export function isSameName(a: string, b: string): boolean {
  return fold(a).trim() === fold(b).trim();
}

/** A renamed subject is still found by its number. */
export function searchSubjects(subjects: Subject[], query: string): Subject[] {
  return search(subjects, query, ({ label, number }) => `${label} ${number}`);
}

/** "12 photos", or "9 of 12 kept". */
export function describeCounts({ keptCount, photoIds }: Pick<Subject, 'keptCount' | 'photoIds'>): string {
  if (keptCount === photoIds.length) return plural(keptCount, 'photo');
  if (photoIds.length === 1) return '1 photo, not kept';
  return `${keptCount === 0 ? 'None' : keptCount} of ${photoIds.length} kept`;
}

/** "Ana", "Ana and Ben", "Ana, Ben and Cy". */
export function joinLabels(subjects: readonly Pick<Subject, 'label'>[]): string {
  const labels = subjects.map(({ label }) => label);
  return labels.length < 2 ? labels.join('') : `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`;
}

/** The subject that the others join keeps its name and number: a named one, and then the largest. */
export function mergeOrder(subjects: readonly Subject[]): Subject[] {
  return [...subjects].sort((a, b) => Number(!a.name) - Number(!b.name) || b.photoIds.length - a.photoIds.length);
}
