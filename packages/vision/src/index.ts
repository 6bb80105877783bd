// The server's main thread imports this file: nothing reached from here may import onnxruntime at load.
export * from './clustering';
export * from './culling';
export * from './errors';
export * from './faces';
export * from './finished';
export * from './image';
export * from './pool/pool';
export type { Watermark } from './watermark/burn';
