import type { EditParams, IdleStep } from '@gallery/contract';
import { premiumSettingsIn } from '@gallery/contract/plans';
import type { RgbImage } from '../image/rgb-image';
import { gradeColour } from './colour';
import { reduceImage, wholeBox } from './crop';
import { applyOverlay } from './overlay';
import { skinOverlay } from './skin';
import { needsStudy, STUDY_EDGE, studyFaces, studyScene, type Study } from './study';

async function retouchPeople(image: RgbImage, params: EditParams, study: Study): Promise<IdleStep[]> {
  const { background } = await studyScene(study, params);
  const skin = params.smooth > 0 || params.wrinkle > 0 ? (study.skin ??= await studyFaces(image, study)) : [];
  for (const layer of skin) applyOverlay(image, skinOverlay(layer, params));
  if (params.bgClean && typeof background === 'object') applyOverlay(image, { box: wholeBox(image), ...background });
  return premiumSettingsIn(params).flatMap((step): IdleStep[] => {
    if (step === 'bgClean') return typeof background === 'object' ? [] : [background ?? step];
    return skin.length > 0 ? [] : [step];
  });
}

/**
 * Changes the image in place, and returns the steps that were asked for but did nothing. To try many
 * settings on one photo, pass a fresh copy of its pixels and the same `study` each time.
 */
export async function retouch(image: RgbImage, params: EditParams, study?: Study): Promise<IdleStep[]> {
  const idle = needsStudy(params)
    ? await retouchPeople(image, params, study ?? { reduced: await reduceImage(image, STUDY_EDGE) })
    : [];
  gradeColour(image, params);
  return idle;
}
