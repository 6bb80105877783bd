export { BUNDLED_EMBEDDER, type Calibration, type Embedder, readEmbedder } from '../models/manifest';
export * from './record';
export { sameFaceOverlap } from './geometry';
