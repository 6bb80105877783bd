import './no-telemetry';
import type { InferenceSession as Session } from 'onnxruntime-node';

export interface Planes {
  data: Float32Array;
  shape: number[];
}

/** Runs a model. Inputs and outputs are in the model's own order. */
export type Model = (...inputs: Planes[]) => Promise<Float32Array[]>;

const LOG_ERRORS_ONLY = 3;

/**
 * Takes a model's bytes or its path. One thread for each model: the pool runs photos side by side, which wastes less
 * than splitting one photo.
 */
export async function openModel(
  onnx: Uint8Array | string,
  options: Session.SessionOptions = {},
): Promise<Model & { close(): Promise<void> }> {
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const settings = {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    logSeverityLevel: LOG_ERRORS_ONLY,
    ...options,
  } as const;
  // Its overloads take either, but not a union.
  const session = await InferenceSession.create(onnx as Uint8Array, settings);
  const model: Model = async (...inputs) => {
    const feeds = inputs.map(({ data, shape }, index) => [session.inputNames[index], new Tensor(data, shape)]);
    const results = await session.run(Object.fromEntries(feeds));
    return session.outputNames.map((name) => results[name]!.data as Float32Array);
  };
  return Object.assign(model, { close: () => session.release() });
}
