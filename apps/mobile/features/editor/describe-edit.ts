import { EDIT_SLIDERS, PREMIUM_FEATURE_NAMES, type EditParams, type EditSlider } from '@gallery/contract';

const SLIDER_NAMES = Object.keys(EDIT_SLIDERS) as EditSlider[];

export function formatSetting(name: EditSlider, value: number): string {
  const amount = name === 'exposure' ? Math.abs(value).toFixed(2) : String(Math.abs(Math.round(value)));
  if (value === 0 || EDIT_SLIDERS[name].min === 0) return amount;
  return `${value > 0 ? '+' : '−'}${amount}`;
}

/** "Exposure +0.30 · Contrast +10". */
export function describeEdit(params: EditParams): string {
  const parts = SLIDER_NAMES.filter((name) => params[name] !== 0).map(
    (name) => `${EDIT_SLIDERS[name].label}\u00a0${formatSetting(name, params[name])}`,
  );
  if (params.bgClean) parts.push(PREMIUM_FEATURE_NAMES.bgClean);
  return parts.join(' · ') || 'No changes';
}
