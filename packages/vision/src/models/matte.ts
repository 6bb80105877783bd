import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { warpToPlanes } from '../faces/warp';
import { toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import { MODELS_FOLDER } from './manifest';
import { openModel } from './session';

/** The Open Remove Background Model (Maximilian Schirrmacher, Apache-2.0): an IS-Net that was trained on people. */
export const MATTE = {
  url: 'https://huggingface.co/onnx-community/ormbg-ONNX/resolve/034e2d884afbab897e10e78fc5bb566b29533fd6/onnx/model.onnx',
  sha256: '2830b6f461809cdc7e2f15d19fc1a898b14ad53504640d4147b525d53ebb09c9',
  path: join(MODELS_FOLDER, 'matte.onnx'),
  input: { size: 1024, mean: 0, scale: 1 / 255 },
};

/** Set-up carries on without it where the hub cannot be reached. */
export const hasMatteModel = (): boolean => existsSync(MATTE.path);

/**
 * How much of each point belongs to the subject, as a square grid stretched over the image, row by row.
 * The model is opened for each photo, since it would hold half a gigabyte in every thread that had used it.
 */
export async function findMatte(image: RgbImage): Promise<Float32Array> {
  const { size } = MATTE.input;
  const square = await toRgbImage(toSharp(image).resize(size, size, { fit: 'fill' }));
  const data = warpToPlanes(square, [1, 0, 0, 0, 1, 0], size, MATTE.input);
  // Its memory lets only one photo be cleaned at a time, so that one gets half of the cores.
  const intraOpNumThreads = Math.ceil(availableParallelism() / 2);
  const model = await openModel(MATTE.path, { intraOpNumThreads, enableCpuMemArena: false, enableMemPattern: false });
  const [matte] = await model({ data, shape: [1, 3, size, size] }).finally(model.close);
  return matte!;
}
