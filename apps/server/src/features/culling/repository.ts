import type { CullRequest, JobProgress, Scores, Sensitivity } from '@gallery/contract';
import type { Lids } from '@gallery/vision';
import { sql, type Selectable, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tx } from '../../db/tables';
import type { EventRow } from '../events/tables';
import type { ProgressRow } from '../progress/tables';
import { captureOrder } from '../photos/order';
import { HAS_ARRIVED } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import type { CullSettingsTable } from './tables';

export type VerdictRow = Pick<PhotoRow, 'id' | 'cullState' | 'cullReason' | 'cullScore' | 'burstId'> & {
  scores: Scores;
};

export interface MemberRow extends VerdictRow {
  leadId: string;
  cameraTime: Date;
  measured: Scores;
  /** What a re-run would measure it by instead. */
  shelvedScores: Scores | null;
  lids: Lids[] | null;
  softness: number | null;
  spared: boolean | null;
  userOverride: boolean;
  deleted: boolean;
  sensitivity: Sensitivity | null;
  picked: boolean | null;
}

/** The photos of these bursts, in capture order. */
export function findMembers(db: Db, leadIds: string[]): Promise<MemberRow[]> {
  return db
    .selectFrom('cullFrames')
    .innerJoin('photos', 'photos.id', 'cullFrames.photoId')
    .leftJoin('cullSettings', 'cullSettings.photoId', 'cullFrames.photoId')
    .select(['id', 'cullState', 'cullReason', 'cullScore', 'burstId', 'scores', 'userOverride', 'deleted'])
    .select(['leadId', 'cullFrames.cameraTime', 'lids', 'softness', 'sensitivity', 'picked', 'spared'])
    .select(sql<Scores>`coalesce(measured, scores)`.as('measured'))
    .select(sql<Scores | null>`shelved -> 'scores'`.as('shelvedScores'))
    .where('leadId', '=', anyOf(leadIds))
    .orderBy('cullFrames.cameraTime')
    .orderBy('tieBreak')
    .$narrowType<{ scores: Scores }>()
    .execute();
}

export async function storeVerdicts(tx: Tx, verdicts: VerdictRow[]): Promise<void> {
  if (verdicts.length === 0) return;
  await sql`
    update photos set cull_state = new."cullState", cull_reason = new."cullReason",
      cull_score = new."cullScore", burst_id = new."burstId", scores = new.scores
    from json_to_recordset(${JSON.stringify(verdicts)}::text::json)
      as new(id uuid, "cullState" text, "cullReason" text, "cullScore" float8, "burstId" uuid, scores jsonb)
    where photos.id = new.id and photos.id = ${anyOf(verdicts.map(({ id }) => id))}`.execute(tx);
}

/** Gives the event's sensitivity to those of the analysed photos that have none. */
export async function enrol(tx: Tx, event: EventRow, photoIds: string[]): Promise<void> {
  await sql`
    insert into cull_settings (photo_id, event_id, sensitivity)
    select photo_id, event_id, ${event.sensitivity} from cull_frames where photo_id = ${anyOf(photoIds)}
    on conflict do nothing`.execute(tx);
}

/** Deleted photos take the new level too, for when they are restored. Returns how many others the run covers. */
export async function enrolInRun(tx: Tx, eventId: string, runId: string, request: CullRequest): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    with covered as (
      select id, deleted from photos
      where event_id = ${eventId} and ${HAS_ARRIVED} and (${request.scope === 'all'} or cull_state = 'pending')
    ), enrolled as (
      insert into cull_settings (photo_id, event_id, sensitivity, run_id)
      select id, ${eventId}, ${request.sensitivity}, ${runId} from covered
      on conflict (photo_id) do update set sensitivity = excluded.sensitivity, run_id = excluded.run_id, spared = false
    )
    select count(*) from covered where not deleted`.execute(tx);
  return rows[0]!.count;
}

function photosOfRun(db: Db, eventId: string, runId: string) {
  return db
    .selectFrom('cullSettings')
    .innerJoin('photos', 'photos.id', 'photoId')
    .where('cullSettings.eventId', '=', eventId)
    .where('runId', '=', runId)
    .where('deleted', '=', false);
}

export async function analysedInRun(db: Db, eventId: string, runId: string): Promise<string[]> {
  const rows = await photosOfRun(db, eventId, runId).select('id').where('scores', 'is not', null).execute();
  return rows.map(({ id }) => id);
}

export async function unfinishedInRun(
  db: Db,
  eventId: string,
  runId: string,
): Promise<{ waiting: number; failures: JobProgress['failures'] }> {
  const query = photosOfRun(db, eventId, runId).select(['id', 'analysis', 'analysisError']);
  const rows = await query.where('analysis', '!=', 'done').where(HAS_ARRIVED).execute();
  const failures = rows
    .filter(({ analysis }) => analysis === 'failed')
    .map(({ id, analysisError }) => ({ photoId: id, message: analysisError ?? 'This photo could not be analysed.' }));
  return { waiting: rows.length - failures.length, failures };
}

export function runUnderWay(db: Db, eventId: string): Promise<ProgressRow | undefined> {
  return db
    .selectFrom('jobProgress')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('kind', '=', 'cull')
    .where('state', '=', 'running')
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

export function settingsOf(db: Db, photoId: string): Promise<Selectable<CullSettingsTable> | undefined> {
  return db.selectFrom('cullSettings').selectAll().where('photoId', '=', photoId).executeTakeFirst();
}

export async function updateSettings(
  tx: Tx,
  photoIds: string[],
  changes: Updateable<CullSettingsTable>,
): Promise<void> {
  if (photoIds.length === 0) return;
  await tx.updateTable('cullSettings').set(changes).where('photoId', '=', anyOf(photoIds)).execute();
}

export interface VerdictCount extends Pick<PhotoRow, 'cullState' | 'cullReason' | 'userOverride' | 'analysis'> {
  count: number;
}

export function countVerdicts(db: Db, eventId: string): Promise<VerdictCount[]> {
  const columns = ['cullState', 'cullReason', 'userOverride', 'analysis'] as const;
  return db
    .selectFrom('photos')
    .select([...columns, sql<number>`count(*)`.as('count')])
    .where('eventId', '=', eventId)
    .where('deleted', '=', false)
    .where((eb) => eb.or([HAS_ARRIVED, eb('userOverride', '=', true)]))
    .groupBy(columns)
    .execute();
}

const EXPORTED = ['cameraFileName', 'capturedAt', 'files', 'userOverride', 'cullState', 'deleted'] as const;
const OWN_MARKS = ['rating', 'label', 'flaggedReject'] as const;
export type ExportRow = Pick<PhotoRow, (typeof EXPORTED | typeof OWN_MARKS)[number]>;

/** Unculled and deleted photos too, since a name that they share is just as ambiguous. */
export function findForExport(db: Db, eventId: string): Promise<ExportRow[]> {
  return db
    .selectFrom('photos')
    .select([...EXPORTED, ...OWN_MARKS])
    .where('eventId', '=', eventId)
    .where('mergedInto', 'is', null)
    .orderBy(captureOrder())
    .execute();
}
