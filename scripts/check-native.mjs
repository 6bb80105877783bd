// What can be known of the camera module's Kotlin and Swift without the platforms' SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import ts from 'typescript';

const APP = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const MODULE = join(APP, 'modules/camera-link');
const PLATFORMS = [
  { language: 'kotlin', folder: 'android', extension: '.kt', interfaces: ['SharedApi', 'AndroidApi'] },
  { language: 'swift', folder: 'ios', extension: '.swift', interfaces: ['SharedApi', 'IosApi'] },
];
/** @type {Record<string, string>} */
const TYPESCRIPT_TYPES = {
  Int: 'number',
  Double: 'number',
  String: 'string',
  URL: 'string',
  Boolean: 'boolean',
  Bool: 'boolean',
  ByteArray: 'Uint8Array',
  Data: 'Uint8Array',
};
const CAMERA_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const requireInApp = createRequire(join(APP, 'package.json'));
const read = (/** @type {string[]} */ ...path) => readFileSync(join(...path), 'utf8');
const declarations = read(MODULE, 'src/native-api.ts');

/** @param {readonly string[]} interfaces */
function declaredFunctions(interfaces) {
  const source = ts.createSourceFile('api.ts', declarations, ts.ScriptTarget.Latest, true);
  return source.statements
    .filter(ts.isInterfaceDeclaration)
    .filter(({ name }) => interfaces.includes(name.text))
    .flatMap(({ members }) => members.filter(ts.isMethodSignature))
    .map(({ name, parameters }) => {
      const types = parameters.map(({ type }) => type?.getText().replace('Channel', 'number'));
      return `${name.getText()}(${types.join(', ')})`;
    });
}

/** @param {string} code */
function exposedFunctions(code) {
  const functions = code.matchAll(/AsyncFunction\("(\w+)"\)(?: Coroutine)? \{ \(?((?:\w+: \w+,? ?)*)/g);
  return [...functions].map(([, name, parameters = '']) => {
    const types = [...parameters.matchAll(/: (\w+)/g)]
      .map(([, type = '']) => type)
      .filter((type) => type !== 'Promise');
    return `${name}(${types.map((type) => TYPESCRIPT_TYPES[type] ?? type).join(', ')})`;
  });
}

/**
 * The parser marks what it could not read as ERROR, and what it had to invent as an empty token.
 * @param {import('@ast-grep/napi').SgNode} node
 * @returns {number[]}
 */
function faultyLines(node) {
  const children = node.children();
  const isFaulty = node.kind() === 'ERROR' || (children.length === 0 && !node.isNamed() && node.text() === '');
  return isFaulty ? [node.range().start.line + 1] : children.flatMap(faultyLines);
}

/** @param {{ language: string, folder: string, extension: string, interfaces: string[] }} platform */
function checkSources({ language, folder, extension, interfaces }) {
  const names = readdirSync(join(MODULE, folder), { recursive: true, encoding: 'utf8' });
  const files = names
    .filter((name) => name.endsWith(extension))
    .map((name) => ({ name, code: read(MODULE, folder, name) }));
  for (const { name, code } of files) {
    assert.deepEqual(faultyLines(parse(language, code).root()), [], `${name} has a syntax error`);
  }
  const all = files.map(({ code }) => code).join('\n');
  const lastBrace = all.lastIndexOf('}');
  assert.notDeepEqual(faultyLines(parse(language, all.slice(0, lastBrace)).root()), [], 'The parser accepts anything');
  assert.deepEqual(exposedFunctions(all).sort(), declaredFunctions(interfaces).sort());
  assert.match(all, /Name\("CameraLink"\)/);
  for (const [code] of all.matchAll(/(?<=")ERR_(?!LINK)\w+/g)) assert.match(declarations, new RegExp(`'${code}'`));
  for (const [, task] of all.matchAll(/HeadlessJsTaskConfig\("(\w+)"/g)) {
    assert.match(read(MODULE, 'src/device.ts'), new RegExp(`registerHeadlessTask\\('${task}'`));
  }
  console.log(`${language}: ${files.length} files parse, and expose the declared functions`);
}

/** @param {string} project */
async function checkManifest(project) {
  const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
    requireInApp('expo/config-plugins').AndroidConfig.Manifest;
  const root = await readAndroidManifestAsync(join(project, 'android/app/src/main/AndroidManifest.xml'));
  const attributes = (/** @type {{ $: Record<string, string> }[]} */ entries = []) =>
    entries.map(({ $ }) => ({ ...$ }));

  const alone = requireInApp(join(MODULE, 'plugin'))({ name: 'Bare', slug: 'bare' });
  assert.deepEqual(alone.android.permissions.toSorted(), CAMERA_PERMISSIONS);
  const asked = attributes(root.manifest['uses-permission'])
    .filter((entry) => entry['tools:node'] !== 'remove')
    .map((entry) => entry['android:name'] ?? '');
  assert.deepEqual(asked.filter((name) => CAMERA_PERMISSIONS.includes(name)).sort(), CAMERA_PERMISSIONS);
  assert.doesNotMatch(asked.join(), /LOCATION|RECORD_AUDIO|READ_MEDIA|STORAGE|BLUETOOTH|NEARBY/);
  assert.deepEqual(attributes(root.manifest['uses-feature']), [
    { 'android:name': 'android.hardware.usb.host', 'android:required': 'false' },
  ]);
  const [service] = attributes(getMainApplicationOrThrow(root).service);
  assert.equal(service?.['android:foregroundServiceType'], 'connectedDevice');
  assert.equal(service['android:exported'], 'false');
  assert.match(
    read(MODULE, `android/src/main/java/${service['android:name']?.replaceAll('.', '/')}.kt`),
    /: Service\(\)/,
  );

  const activity = getMainActivityOrThrow(root);
  const [filter] = attributes(activity['meta-data']);
  assert.match(JSON.stringify(activity['intent-filter']), /USB_DEVICE_ATTACHED/);
  assert.equal(filter?.['android:name'], 'android.hardware.usb.action.USB_DEVICE_ATTACHED');
  assert.match(read(MODULE, `android/src/main/res/${filter['android:resource']?.slice(1)}.xml`), /class="6"/);
}

/** @param {string} project */
function checkInfoPlist(project) {
  const { getInfoPlistPath } = requireInApp('expo/config-plugins').IOSConfig.Paths;
  const plist = requireInApp('@expo/plist').default.parse(read(getInfoPlistPath(project)));
  assert.match(plist.NSCameraUsageDescription, /cable/);
  assert.match(plist.NSPhotoLibraryAddUsageDescription, /save/);
  assert.match(plist.NSLocalNetworkUsageDescription, /camera/);
  assert.ok(plist.NSBonjourServices.includes('_ptp._tcp'));
  assert.deepEqual(
    Object.keys(plist).filter((key) => /^NS(Microphone|Location|FaceID|Bluetooth)/.test(key)),
    [],
  );
}

/** In a copy, since prebuild rewrites package.json and would overwrite a developer's own native folders. */
async function checkPrebuild() {
  const project = join(APP, '.expo/native-check');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const run = (/** @type {string} */ script, /** @type {string[]} */ ...args) =>
    execFileSync(process.execPath, [requireInApp.resolve(script), ...args], { cwd: project, env, encoding: 'utf8' });
  rmSync(project, { recursive: true, force: true });
  mkdirSync(project, { recursive: true });
  try {
    for (const name of ['package.json', 'app.config.ts', 'assets', 'config', 'modules']) {
      cpSync(join(APP, name), join(project, name), { recursive: true });
    }
    run('expo/bin/cli', 'prebuild', '--no-install');
    await checkManifest(project);
    checkInfoPlist(project);
    for (const platform of ['android', 'apple']) {
      assert.match(run('expo/bin/autolinking', 'resolve', '--platform', platform, '--json'), /CameraLinkModule/);
    }
  } finally {
    rmSync(project, { recursive: true, force: true });
  }
  console.log('prebuild: the manifest and Info.plist ask for what is needed, and the module is linked');
}

registerDynamicLanguage({ kotlin, swift });
PLATFORMS.forEach(checkSources);
await checkPrebuild();
