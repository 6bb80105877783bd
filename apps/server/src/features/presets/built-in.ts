import { NEUTRAL_EDIT, type EditParams, type Preset } from '@gallery/contract';

function builtIn(number: number, name: string, settings: Partial<EditParams>): Preset {
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return { id, ownerId: null, name, params: { ...NEUTRAL_EDIT, ...settings } };
}

/** The first is the app's default, so it must be one that every plan can use. */
export const BUILT_IN_PRESETS: Preset[] = [
  builtIn(1, 'Enhance', { exposure: 0.15, contrast: 20, temp: 8 }),
  builtIn(2, 'Bright and airy', { exposure: 0.5, contrast: -10 }),
  builtIn(3, 'Natural portrait', { smooth: 50, wrinkle: 40, exposure: 0.1, contrast: 10 }),
  builtIn(4, 'Studio portrait', { smooth: 70, wrinkle: 65, exposure: 0.1, contrast: 15, bgClean: true }),
];
