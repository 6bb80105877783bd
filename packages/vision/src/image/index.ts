export type { FileDescription } from './describe';
export * from './encode';
export { inspectFile, type FileInspection } from './inspect';
export type { Credits, Marks, Origin } from './metadata';
export * from './open';
export type { RgbImage } from './rgb-image';
export { asBuffer, type ImageSource } from './source';
