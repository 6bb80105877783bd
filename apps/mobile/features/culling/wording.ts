import type { CullEvidence, CullReason, JudgedFace, Photo, PhotoVerdict, Sensitivity } from '@gallery/contract';
import { SENSITIVITY_OPTIONS } from '@/constants/sensitivity';

const ALLOWANCES: Record<NonNullable<JudgedFace['allowance']>, string> = {
  laugh: 'Laughing',
  kiss: 'A kiss',
  glance: 'Looking away',
  pose: 'A pose',
  group: 'In a group',
};

export const levelName = (level: Sensitivity): string =>
  SENSITIVITY_OPTIONS.find(({ value }) => value === level)!.label;

export function eyesLabel({ eyes, allowance }: JudgedFace): string {
  if (eyes === 'open') return 'Eyes open';
  if (eyes === 'unclear') return 'Eyes unclear';
  return allowance ? `Eyes closed: ${ALLOWANCES[allowance].toLowerCase()}` : 'Eyes closed';
}

function faultSentence(reason: CullReason, { faces, exposure }: CullEvidence): string {
  const hasFaces = faces.length > 0;
  switch (reason) {
    case 'blink':
      return faces.length > 1 ? 'Someone has their eyes closed.' : 'The eyes are closed.';
    case 'blur':
      if (hasFaces && faces.every(({ focus }) => focus === 'soft')) return 'The eyes are soft at 100%.';
      return hasFaces ? 'The eyes are not sharp.' : 'No part of the photo is sharp.';
    case 'exposure':
      return `${hasFaces ? 'The subject' : 'The photo'} is too ${exposure}.`;
    case 'duplicate':
      return 'Another frame of this burst is kept.';
  }
}

/** Why a photo carries its badge, in a sentence or two. */
export function explainVerdict(photo: Photo, { sensitivity, evidence, spared }: PhotoVerdict): string {
  if (photo.shown === 'finished' && photo.cullState === 'kept') return 'A finished photo counts as kept.';
  if (photo.userOverride) return `You ${photo.cullState} this photo. Culling leaves it as it is.`;
  if (photo.cullState === 'pending') return 'Not culled yet. Run culling to give it a verdict.';
  if (photo.cullReason && evidence) return faultSentence(photo.cullReason, evidence);
  if (spared) return 'Its focus falls short at 100%. It stays, because guests already have it.';
  return photo.burstId ? 'The best frame of its burst.' : `Passes every check on ${levelName(sensitivity)}.`;
}
