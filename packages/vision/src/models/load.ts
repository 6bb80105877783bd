import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { type Embedder, MODELS_FOLDER } from './manifest';
import { type Model, openModel } from './session';

/** How the mesh model crops its own feature map around the lips or an eye. The names are MediaPipe's. */
export interface AttentionRegion {
  subset_idxs: number[];
  left_rotation_idx: number;
  right_rotation_idx: number;
  scale_x: number;
  scale_y: number;
}

/** The mesh model, cut in two at MediaPipe's custom operations, which run in between. */
export interface MeshModel {
  /** A face crop → 468 points, a feature map and a face logit. */
  trunk: Model;
  /** A crop of the feature map for each region → that region's points. */
  heads: Model;
  regions: AttentionRegion[];
}

const opened = new Map<string, Promise<unknown>>();

/** Opens each model once in a thread. A failure is not remembered, so a restored file needs no restart. */
function once<T>(key: string, open: () => Promise<T>): Promise<T> {
  if (!opened.has(key)) {
    const opening = open();
    opened.set(key, opening);
    opening.catch(() => opened.delete(key));
  }
  return opened.get(key) as Promise<T>;
}

/** An operator's model has an absolute path. */
const readModel = (file: string): Promise<Buffer> => readFile(resolve(MODELS_FOLDER, file));
const model = (file: string, key = file): Promise<Model> => once(key, async () => openModel(await readModel(file)));

export const detectorModel = (): Promise<Model> => model('detector.onnx');
export const personMaskModel = (): Promise<Model> => model('person-mask.onnx');
export const embedderModel = ({ file, version }: Embedder): Promise<Model> => model(file, `${file} ${version}`);

export function meshModel(): Promise<MeshModel> {
  return once('mesh', async () => ({
    trunk: await model('mesh-trunk.onnx'),
    heads: await model('mesh-heads.onnx'),
    regions: JSON.parse(String(await readModel('mesh-regions.json'))),
  }));
}

/** Opens the models that analysis needs, so that this thread's first photo does not wait and a bad model shows at once. */
export async function loadModels(embedder: Embedder): Promise<void> {
  const [embed] = await Promise.all([embedderModel(embedder), detectorModel(), meshModel()]);
  const { size } = embedder.input;
  await embed({ data: new Float32Array(3 * size * size), shape: [1, 3, size, size] });
}
