import type { Photo } from '@gallery/contract';
import type { Signer } from '../../signer';
import { ownerImageUrl } from '../../store/media-urls';
import { currentLook } from './look';
import type { PhotoRow } from './tables';

export function photoView(signer: Signer, row: PhotoRow): Photo {
  const { thumbKey, previewKey } = currentLook(row);
  return {
    id: row.id,
    eventId: row.eventId,
    version: row.version,
    cameraFileName: row.cameraFileName,
    capturedAt: row.capturedAt.toISOString(),
    width: row.width,
    height: row.height,
    storageKey: row.storageKey,
    uploadState: row.uploadState,
    uploadAttempts: row.uploadAttempts,
    files: row.files,
    shown: row.shown,
    stage: row.stage,
    candidates: row.candidates,
    cameraId: row.cameraId,
    camera: row.details?.camera ?? null,
    shooter: row.shooter,
    rating: row.rating,
    label: row.label,
    analysis: row.analysis,
    analysisError: row.analysisError,
    scores: row.scores,
    cullState: row.cullState,
    cullReason: row.cullReason,
    cullScore: row.cullScore,
    userOverride: row.userOverride,
    burstId: row.burstId,
    currentEditId: row.currentEditId,
    editError: row.editError ?? null,
    hidden: row.hidden,
    deleted: row.deleted,
    mergedInto: row.mergedInto,
    thumbUrl: ownerImageUrl(signer, thumbKey),
    previewUrl: ownerImageUrl(signer, previewKey),
  };
}
