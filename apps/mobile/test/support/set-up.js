const { fork } = require('node:child_process');
const { once } = require('node:events');
const { writeFile } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const { join, resolve } = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** The screens talk to the real server, which runs in a process of its own because it cannot run under Jest. */
async function startServer() {
  const env = { ...process.env, ORT_DISABLE_TELEMETRY: '1' };
  const server = fork(require.resolve('./serve.mts'), { execArgv: ['--import', 'tsx'], env });
  const [ready] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!ready?.url) throw new Error('The test server did not start.');
  globalThis.testServer = server;
  process.env.TEST_WORLD = JSON.stringify(ready);
}

async function compileStyles() {
  const css = await tailwindCli(() => {}).getCSSForPlatform({ platform: 'ios', input: resolve('global.css') });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  process.env.TEST_STYLES = join(tmpdir(), `gallery-styles-${process.pid}.json`);
  await writeFile(process.env.TEST_STYLES, JSON.stringify(styles));
}

module.exports = () => Promise.all([startServer(), compileStyles()]);
