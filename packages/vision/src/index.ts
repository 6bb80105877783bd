// The server's main thread imports this file: nothing reached from here may import onnxruntime at load.
export * from './errors';
export * from './image';
export * from './pool/pool';
export type { Watermark } from './watermark/burn';
export type { Analysis } from './analysis/analyse';
export * from './culling/bursts';
export * from './culling/verdicts';
export * from './clustering';
export type { FaceRecord } from './faces/describe';
export { sameFaceOverlap } from './faces/geometry';
export { BUNDLED_EMBEDDER, type Calibration, type Embedder, readEmbedder } from './models/manifest';
export { isNearIdentical } from './culling/signature';
