export { rankFaces, rankPairs, settleFaces } from '../clustering/tasks';
export { loadModels } from '../models/load';
export { cropFace } from './crop';
export { readFaces } from './describe';
export { readSelfie } from './selfie';
export { refineFaces } from './refine';
