export { BUNDLED_EMBEDDER, type Calibration, type Embedder, readEmbedder } from '../models/manifest';
export type { FaceRecord } from './describe';
export { sameFaceOverlap } from './geometry';
