import { describe, expect, it } from 'vitest';
import {
  brandingInForce,
  editParams,
  forbiddenBranding,
  NEUTRAL_EDIT,
  premiumRequiredMessage,
  ruleOnEdit,
  type PlanHolder,
} from '../src';

const free: PlanHolder = { plan: 'free', premiumUntil: null };
const premium: PlanHolder = { plan: 'premium', premiumUntil: null };
const lapsed: PlanHolder = { plan: 'premium', premiumUntil: '2020-01-01T00:00:00Z' };
const colour = { ...NEUTRAL_EDIT, temp: 20, exposure: -1, contrast: 5, tint: 3 };
const portrait = { ...colour, wrinkle: 40, bgClean: true };

describe('the Premium rule', () => {
  it('lets every plan grade colour', () => {
    for (const user of [free, premium, lapsed]) {
      expect(ruleOnEdit(user, colour)).toEqual({ allowed: true, params: colour, skipped: [] });
    }
  });

  it('refuses, applies or skips portrait settings by plan', () => {
    expect(ruleOnEdit(free, portrait)).toEqual({ allowed: false, forbidden: ['wrinkle', 'bgClean'] });
    expect(ruleOnEdit(premium, portrait)).toEqual({ allowed: true, params: portrait, skipped: [] });
    expect(ruleOnEdit(lapsed, portrait)).toEqual({ allowed: true, params: colour, skipped: ['wrinkle', 'bgClean'] });
    expect(premiumRequiredMessage(['wrinkle', 'bgClean'])).toBe('Wrinkle removal and background cleanup need Premium.');
  });

  it('gates setting Premium branding, but not removing it', () => {
    const changes = { watermarkPos: 'br', watermarkOpacity: 0, customDomain: null, bannerText: 'Hello' };
    expect(forbiddenBranding(lapsed, changes)).toEqual(['watermark']);
    expect(forbiddenBranding(premium, changes)).toEqual([]);
  });

  it('keeps the watermark after a lapse, and drops the domain', () => {
    expect(brandingInForce(lapsed, 'watermark')).toBe(true);
    expect(brandingInForce(lapsed, 'customDomain')).toBe(false);
  });
});

describe('edit settings', () => {
  it('default to neutral, and refuse what is misspelt or out of range', () => {
    expect(editParams.parse({})).toEqual(NEUTRAL_EDIT);
    expect(editParams.safeParse({ smoothing: 10 }).success).toBe(false);
    expect(editParams.safeParse({ exposure: 2.5 }).error?.issues[0]?.message).toMatch(/Exposure .* -2 to 2/);
  });
});
