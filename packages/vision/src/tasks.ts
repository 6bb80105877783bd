// What the pool can run: each export is a task, `(input) => result`.
// Inputs and results cross threads, so they are plain data, and a Buffer arrives as a Uint8Array.
export { describeFile as describe } from './image/describe';
export { prepareBrandImage } from './watermark/brand-image';
export { renderForGuests } from './watermark/burn';
export { analyse } from './analysis/analyse';
export { previewEdit, renderEdit } from './retouch/tasks';
export { cropFace } from './faces/crop';
export { readSelfie } from './faces/selfie';
export { renderForPrint } from './image/print';
export { readFaces } from './faces/describe';
export { loadModels } from './models/load';
