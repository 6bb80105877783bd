export type { Analysis } from '../analysis/analyse';
export { ANALYSIS_VERSION } from '../analysis/version';
export * from './bursts';
export { hasMissedFocus } from './focus';
export * from './neighbours';
export { isNearIdentical } from './signature';
export * from './verdicts';
