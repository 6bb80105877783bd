// What the pool can run: each export is a task, `(input) => result`.
// Inputs and results cross threads, so they are plain data, and a Buffer arrives as a Uint8Array.
export * from './analysis/tasks';
export * from './faces/tasks';
export * from './finished/tasks';
export * from './image/tasks';
export { previewEdit, renderEdit } from './retouch/tasks';
export { prepareBrandImage } from './watermark/brand-image';
export { renderForGuests } from './watermark/burn';
