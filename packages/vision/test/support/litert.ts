import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runInThisContext } from 'node:vm';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

const require = createRequire(import.meta.url);
const WASM = join(dirname(require.resolve('@litertjs/core')), '../wasm');
let started: Promise<unknown> | undefined;

/** LiteRT expects a web worker, so it is given the two globals that its loader uses. */
function start() {
  const importScripts = (path: string) => {
    const script = `(require, __dirname, __filename) => { ${readFileSync(path, 'utf8')}; return ModuleFactory; }`;
    Object.assign(globalThis, { ModuleFactory: runInThisContext(script)(require, WASM, path) });
  };
  Object.assign(globalThis, { self: globalThis, importScripts });
  return loadLiteRt(join(WASM, 'litert_wasm_compat_internal.js'));
}

/** Runs a TFLite file in Google's own runtime. */
export async function runInLiteRt(file: Uint8Array, input: Float32Array<ArrayBuffer>, shape: number[]) {
  await (started ??= start());
  const model = await loadAndCompile(file, { accelerator: 'wasm' });
  const outputs = await model.run([new Tensor(input, shape)]);
  return outputs.map((output) => output.toTypedArray());
}
