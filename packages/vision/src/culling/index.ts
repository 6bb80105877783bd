export type { Analysis } from '../analysis/analyse';
export * from './bursts';
export { isNearIdentical } from './signature';
export * from './verdicts';
