export { BUNDLED_EMBEDDER, type Calibration, type Embedder } from '../models/manifest';
export { readEmbedder } from '../models/read-embedder';
export * from './record';
export { sameFaceOverlap } from './geometry';
