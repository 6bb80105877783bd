import './no-telemetry';

export interface Planes {
  data: Float32Array;
  shape: number[];
}

/** Runs a model. Inputs and outputs are in the model's own order. */
export type Model = (...inputs: Planes[]) => Promise<Float32Array[]>;

const LOG_ERRORS_ONLY = 3;

/** One thread for each model: the pool runs photos side by side, which wastes less than splitting one photo. */
export async function openModel(onnx: Uint8Array): Promise<Model> {
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(onnx, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    logSeverityLevel: LOG_ERRORS_ONLY,
  });
  return async (...inputs) => {
    const feeds = inputs.map(({ data, shape }, index) => [session.inputNames[index], new Tensor(data, shape)]);
    const results = await session.run(Object.fromEntries(feeds));
    return session.outputNames.map((name) => results[name]!.data as Float32Array);
  };
}
