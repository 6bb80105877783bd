import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { toObject } from 'flatbuffers/js/flexbuffers.js';
import { convertOnce } from './cache';
import { mobileFaceNetToOnnx } from './convert/from-tfjs';
import { type TfliteCut, tfliteToOnnx } from './convert/from-tflite';
import { readTflite } from './convert/tflite-file';
import { BUNDLED_EMBEDDER, type BundledModel, DETECTOR, type Embedder, FACE_MESH, PERSON_MASK } from './manifest';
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

/** Lips, then each eye. */
const ATTENTION = [
  { suffix: '', points: 'reshape_1' },
  { suffix: '_1', points: 'reshape_3' },
  { suffix: '_2', points: 'reshape_6' },
];

const { resolve } = createRequire(import.meta.url);
const cacheFolder = (): string => join(resolve(DETECTOR.file), '../../../.cache/tethered-gallery');

export async function readBundled({ file, range = [0, Infinity] }: BundledModel): Promise<Uint8Array> {
  return (await readFile(resolve(file))).subarray(...range);
}

async function openTflite(name: string, file: Uint8Array, cut: TfliteCut): Promise<Model> {
  return openModel(await convertOnce(cacheFolder(), name, file, () => tfliteToOnnx(readTflite(file), cut)));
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

export function detectorModel(): Promise<Model> {
  return once('detector', async () =>
    openTflite('detector', await readBundled(DETECTOR), {
      inputs: ['input'],
      outputs: ['reshaped_regressor_face_4', 'reshaped_classifier_face_4'],
      anySize: true,
    }),
  );
}

export function meshModel(): Promise<MeshModel> {
  return once('mesh', async () => {
    const file = await readBundled(FACE_MESH);
    const tensor = readTflite(file);
    return {
      trunk: await openTflite('mesh-trunk', file, {
        inputs: ['input_1'],
        outputs: ['output_mesh', 'p_re_lu_3', 'conv_faceflag'],
      }),
      heads: await openTflite('mesh-heads', file, {
        inputs: ATTENTION.map(({ suffix }) => `transform_tensor_bilinear_v2${suffix}`),
        outputs: ATTENTION.map(({ points }) => points),
      }),
      regions: ATTENTION.map(({ suffix }) => {
        const { customOptions } = tensor(`landmarks_to_transform_matrix_v2${suffix}`).producer!;
        return toObject(Uint8Array.from(customOptions).buffer) as AttentionRegion;
      }),
    };
  });
}

export function personMaskModel(): Promise<Model> {
  return once('person-mask', async () =>
    openTflite('person-mask', await readBundled(PERSON_MASK), { inputs: ['input_1'], outputs: ['activation_10'] }),
  );
}

/** The bundled embedder as an ONNX file, of the kind that an operator can substitute. */
export async function bundledEmbedderOnnx(): Promise<Uint8Array> {
  const graphPath = resolve(BUNDLED_EMBEDDER.file);
  const [graph, weights] = await Promise.all([
    readFile(graphPath, 'utf8'),
    readFile(graphPath.replace(/json$/, 'bin')),
  ]);
  return convertOnce(cacheFolder(), 'embedder', weights, () =>
    mobileFaceNetToOnnx(JSON.parse(graph), weights, BUNDLED_EMBEDDER.input.size),
  );
}

export function embedderModel({ file, version }: Embedder): Promise<Model> {
  return once(`embedder ${version} ${file}`, async () =>
    openModel(file === BUNDLED_EMBEDDER.file ? await bundledEmbedderOnnx() : await readFile(file)),
  );
}

/** Opens the models that analysis needs, so that this thread's first photo does not wait and a bad model shows at once. */
export async function loadModels(embedder: Embedder): Promise<void> {
  const [embed] = await Promise.all([embedderModel(embedder), detectorModel(), meshModel()]);
  const { size } = embedder.input;
  await embed({ data: new Float32Array(3 * size * size), shape: [1, 3, size, size] });
}
