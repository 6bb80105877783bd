// What each plan may do. The server enforces this and the app draws its locks from it. Nothing here imports zod.
import type { EditParams } from './api/edits';
import { hasPremium, type Plan } from './rules';

export const PREMIUM_EDIT_SETTINGS = ['smooth', 'wrinkle', 'bgClean'] as const;
export type PremiumEditSetting = (typeof PREMIUM_EDIT_SETTINGS)[number];

const CLEANUP_REFUSALS = {
  unsureOutline: 'it could have damaged someone in this photo',
  noMatteModel: 'this server was set up without its model',
};
export type CleanupRefusal = keyof typeof CLEANUP_REFUSALS;

/** A step that found no face, or the reason why cleanup left a photo alone. */
export type IdleStep = PremiumEditSetting | CleanupRefusal;

export const isCleanupRefusal = (step: IdleStep): step is CleanupRefusal => step in CLEANUP_REFUSALS;

export type PremiumFeature = PremiumEditSetting | 'watermark' | 'customBanner' | 'customDomain';

export const PREMIUM_FEATURE_NAMES: Record<PremiumFeature, string> = {
  smooth: 'Skin smoothing',
  wrinkle: 'Wrinkle removal',
  bgClean: 'Background cleanup',
  watermark: 'Custom watermark',
  customBanner: 'Banner image',
  customDomain: 'Custom domain',
};

/** Branding that is not listed here is free: the standard banner's text and link, and the photo book button. */
export const PREMIUM_BRANDING_FIELDS = {
  watermarkKey: 'watermark',
  watermarkPos: 'watermark',
  watermarkOpacity: 'watermark',
  bannerKey: 'customBanner',
  customDomain: 'customDomain',
} as const satisfies Record<string, PremiumFeature>;

/** `lapsed` had Premium once: what it set up then is kept. */
export type Standing = 'premium' | 'lapsed' | 'free';

export interface PlanHolder {
  plan: Plan;
  premiumUntil: string | Date | null;
}

export function standingOf(user: PlanHolder, now = Date.now()): Standing {
  if (hasPremium(user, now)) return 'premium';
  return user.premiumUntil === null ? 'free' : 'lapsed';
}

/** The Premium settings that are in use. */
export function premiumSettingsIn(params: EditParams): PremiumEditSetting[] {
  return PREMIUM_EDIT_SETTINGS.filter((setting) => Boolean(params[setting]));
}

export type EditRuling =
  | { allowed: true; params: EditParams; skipped: PremiumEditSetting[] }
  | { allowed: false; forbidden: PremiumEditSetting[] };

/** For previews, edits and batches. A lapsed account's presets and versions still work, without their Premium part. */
export function ruleOnEdit(user: PlanHolder, params: EditParams, now = Date.now()): EditRuling {
  const standing = standingOf(user, now);
  const gated = premiumSettingsIn(params);
  if (standing === 'premium' || gated.length === 0) return { allowed: true, params, skipped: [] };
  if (standing === 'free') return { allowed: false, forbidden: gated };
  return { allowed: true, params: { ...params, smooth: 0, wrinkle: 0, bgClean: false }, skipped: gated };
}

/** The features that a branding change needs and the account lacks. Pass changed fields only; removing is always free. */
export function forbiddenBranding(user: PlanHolder, changes: object, now = Date.now()): PremiumFeature[] {
  if (hasPremium(user, now)) return [];
  const set = Object.entries(changes).filter(([, value]) => value !== undefined && value !== null);
  const gated = Object.entries(PREMIUM_BRANDING_FIELDS).filter(([field]) => set.some(([name]) => name === field));
  return [...new Set(gated.map(([, feature]) => feature))];
}

/**
 * Whether guests get branding that is already stored. After a lapse the watermark stays, since photos must not
 * lose their protection unnoticed; the gallery returns to the standard banner and the default domain.
 */
export function brandingInForce(user: PlanHolder, feature: PremiumFeature, now = Date.now()): boolean {
  return feature === 'watermark' || hasPremium(user, now);
}

function listFeatures(features: readonly PremiumFeature[]): string {
  const names = features.map((feature, index) =>
    index === 0 ? PREMIUM_FEATURE_NAMES[feature] : PREMIUM_FEATURE_NAMES[feature].toLowerCase(),
  );
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** The `code` of the 402 that carries `premiumRequiredMessage`. */
export const PREMIUM_REQUIRED = 'premium_required';

export function premiumRequiredMessage(features: readonly PremiumFeature[]): string {
  return `${listFeatures(features)} ${features.length > 1 ? 'need' : 'needs'} Premium.`;
}

export function skippedMessage(skipped: readonly PremiumEditSetting[]): string {
  return `${listFeatures(skipped)} ${skipped.length > 1 ? 'are' : 'is'} left out, because Premium has ended.`;
}

export function idleMessages(idle: readonly IdleStep[]): string[] {
  const faceless = PREMIUM_EDIT_SETTINGS.filter((step) => idle.includes(step));
  return [
    ...(faceless.length > 0 ? [`${listFeatures(faceless)} did nothing, because no clear face was found.`] : []),
    ...idle.filter(isCleanupRefusal).map((why) => `Background cleanup did nothing, because ${CLEANUP_REFUSALS[why]}.`),
  ];
}
