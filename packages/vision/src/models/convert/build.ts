// A step of the build: writes the models as ONNX files. The running product holds no converter.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toObject } from 'flatbuffers/js/flexbuffers.js';
import { BUNDLED_EMBEDDER, MODELS_FOLDER } from '../manifest';
import { mobileFaceNetToOnnx } from './from-tfjs';
import { tfliteToOnnx } from './from-tflite';
import { readSource, SOURCES } from './sources';
import { readTflite } from './tflite-file';

/** Lips, then each eye. */
const ATTENTION = [
  { suffix: '', points: 'reshape_1' },
  { suffix: '_1', points: 'reshape_3' },
  { suffix: '_2', points: 'reshape_6' },
];

const mesh = readTflite(await readSource(SOURCES.mesh));
const files = {
  'detector.onnx': tfliteToOnnx(readTflite(await readSource(SOURCES.detector)), {
    inputs: ['input'],
    outputs: ['reshaped_regressor_face_4', 'reshaped_classifier_face_4'],
    anySize: true,
  }),
  'mesh-trunk.onnx': tfliteToOnnx(mesh, {
    inputs: ['input_1'],
    outputs: ['output_mesh', 'p_re_lu_3', 'conv_faceflag'],
  }),
  'mesh-heads.onnx': tfliteToOnnx(mesh, {
    inputs: ATTENTION.map(({ suffix }) => `transform_tensor_bilinear_v2${suffix}`),
    outputs: ATTENTION.map(({ points }) => points),
  }),
  'mesh-regions.json': JSON.stringify(
    ATTENTION.map(({ suffix }) => {
      const { customOptions } = mesh(`landmarks_to_transform_matrix_v2${suffix}`).producer!;
      return toObject(Uint8Array.from(customOptions).buffer);
    }),
  ),
  'person-mask.onnx': tfliteToOnnx(readTflite(await readSource(SOURCES.personMask)), {
    inputs: ['input_1'],
    outputs: ['activation_10'],
  }),
  'embedder.onnx': mobileFaceNetToOnnx(
    JSON.parse(String(await readSource(SOURCES.embedderGraph))),
    await readSource(SOURCES.embedderWeights),
    BUNDLED_EMBEDDER.input.size,
  ),
};

await mkdir(MODELS_FOLDER, { recursive: true });
for (const [name, content] of Object.entries(files)) await writeFile(join(MODELS_FOLDER, name), content);
