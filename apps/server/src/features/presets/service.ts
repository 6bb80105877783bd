import { MAX_PRESETS, type EditParams, type Preset } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { Refusal, notFound } from '../../errors';
import type { UserRow } from '../accounts/tables';
import { gateEdit } from '../billing/gate';
import { BUILT_IN_PRESETS } from './built-in';
import {
  changingPresets,
  deletePresetRow,
  insertPreset,
  ownPresets,
  stopApplyingOnArrival,
  updatePresetName,
} from './repository';

export async function listPresets(db: Db, userId: string): Promise<Preset[]> {
  return [...BUILT_IN_PRESETS, ...(await ownPresets(db, userId))];
}

export async function usablePreset(db: Db, userId: string, id: string): Promise<Preset> {
  const preset = (await listPresets(db, userId)).find((candidate) => candidate.id === id);
  if (!preset) throw notFound('The preset');
  return preset;
}

/** For "Apply to new photos": throws unless the preset is the account's, and its plan allows it. */
export async function requireArrivalPreset(db: Db, user: UserRow, id: string): Promise<void> {
  gateEdit(user, (await usablePreset(db, user.id, id)).params);
}

function refuseTakenName(others: Preset[], name: string): void {
  const taken = others.find((other) => other.name.localeCompare(name, 'en', { sensitivity: 'accent' }) === 0);
  if (taken) throw new Refusal('conflict', 'name_taken', `A preset named “${taken.name}” already exists.`);
}

function refuseBuiltIn(id: string): void {
  if (!BUILT_IN_PRESETS.some((preset) => preset.id === id)) return;
  throw new Refusal('forbidden', 'built_in', 'A built-in preset cannot be changed.');
}

/** A lapsed account keeps the Premium settings that it saves; they apply again once it renews. */
export function createPreset(db: Db, user: UserRow, name: string, params: EditParams): Promise<Preset> {
  gateEdit(user, params);
  return changingPresets(db, user.id, async (tx) => {
    const presets = await listPresets(tx, user.id);
    refuseTakenName(presets, name);
    if (presets.length - BUILT_IN_PRESETS.length >= MAX_PRESETS) {
      throw new Refusal('conflict', 'too_many', `An account can have ${MAX_PRESETS} presets. Delete one first.`);
    }
    return insertPreset(tx, user.id, name, params);
  });
}

export function renamePreset(db: Db, userId: string, id: string, name: string): Promise<Preset> {
  refuseBuiltIn(id);
  return changingPresets(db, userId, async (tx) => {
    const others = (await listPresets(tx, userId)).filter((preset) => preset.id !== id);
    refuseTakenName(others, name);
    const renamed = await updatePresetName(tx, userId, id, name);
    if (!renamed) throw notFound('The preset');
    return renamed;
  });
}

export async function deletePreset(db: Db, userId: string, id: string): Promise<void> {
  refuseBuiltIn(id);
  await changingPresets(db, userId, async (tx) => {
    if (!(await deletePresetRow(tx, userId, id))) throw notFound('The preset');
    await stopApplyingOnArrival(tx, userId, id);
  });
}
