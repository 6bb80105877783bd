import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import imports from 'eslint-plugin-import';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.*', 'e2e/**'];

const fromRoot = (path) => new URL(path, import.meta.url);
const manifest = (folder) => JSON.parse(readFileSync(fromRoot(`${folder}/package.json`), 'utf8'));
const foldersIn = (parent) =>
  readdirSync(fromRoot(parent), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parent}/${name}`);

const anyOf = (names) => `(${names.join('|')})(/|$)`;
const refuse = (regex, message, options) => ({ regex, message, ...options });
const TYPES_PASS = { allowTypeImports: true };

const APPS = refuse(
  `^${anyOf(foldersIn('apps').map((folder) => manifest(folder).name))}`,
  'Packages never import apps.',
);
const BY_PATH = refuse(
  '^(\\.\\./)+(apps|packages|bench|e2e|mobile|[^./]+/(src|test))/',
  'Import another package by its name, and no test code from source.',
);
const PLATFORMS = refuse(
  '^(node:|react-native|expo|ws$|@gallery/vision)|/node(/|$)',
  'This code runs on the phone, in the browser and in Node: pass the platform in.',
);
const NODE_ONLY = refuse('^(node:|@gallery/(server|vision|.*/node$))', 'Clients cannot run this.');
const ZOD = refuse(
  '^(@gallery/contract|zod)$',
  "This loads every schema into the guests' page: import from one of the contract's subpaths.",
  TYPES_PASS,
);
const APP_FEATURES = refuse('(^@|\\.\\.)/(features|app)/', 'Features import shared code, and never the reverse.');
const ROUTES = refuse('^\\.\\./[^./]+/routes$', "Call another feature's service or repository, not its routes.");
const UPWARDS = refuse('/(service|routes|jobs)$|^fastify$', 'A repository only holds SQL.', TYPES_PASS);

const QUERY = {
  selector:
    "CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/], TaggedTemplateExpression[tag.name='sql']",
  message: 'SQL belongs in a repository.',
};

/** node_modules is flat, so an import that its package does not declare would otherwise work by accident. */
function undeclared(folder) {
  const declared = anyOf(Object.keys(manifest(folder).dependencies));
  return refuse(`^(?!\\.|@/|node:|${declared})`, `Declare it in ${folder}/package.json.`, TYPES_PASS);
}

/** Each part is `[files, refusals, ignored files]`. ESLint keeps only a file's last list, so the narrowest comes last. */
function workspace(folder, everywhere, ...parts) {
  const common = [undeclared(folder), BY_PATH, ...everywhere];
  return [['**/*.{ts,tsx}', []], ...parts].map(([files, patterns, ignores = []]) => ({
    basePath: folder,
    files: [files],
    ignores: [...TESTS, '*.config.ts', ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [...common, ...patterns] }] },
  }));
}

const portable = (...more) => ['src/**/*.ts', [PLATFORMS, ...more], ['src/node/**']];

/** As docs/architecture.md describes them. */
const boundaries = [
  workspace('packages/contract', [APPS], portable()),
  workspace('packages/guest-client', [APPS], portable(ZOD)),
  workspace('packages/tether', [APPS], portable()),
  workspace('packages/uploads', [APPS], portable()),
  workspace('packages/vision', [APPS]),
  workspace('apps/cli', []),
  workspace('apps/guest', [NODE_ONLY, ZOD]),
  workspace(
    'apps/mobile',
    [NODE_ONLY],
    ['{components/ui,constants,hooks,modules,services,utils}/**/*.{ts,tsx}', [APP_FEATURES]],
  ),
  workspace('apps/server', [ROUTES], ['src/features/*/{*repository,repository/*}.ts', [UPWARDS]]),
  {
    files: ['apps/server/src/{http/*,features/*/*{route,routes,service,jobs}}.ts'],
    rules: { 'no-restricted-syntax': ['error', QUERY] },
  },
];

/** A feature imports only those before it. */
const FEATURES = {
  'apps/server/src/features': `events accounts billing photos progress keys presets domains branding subjects culling edits
    pipeline books guests clients event-settings tether ftp stream feedback system`,
  'apps/mobile/features': `auth events uploads photos me premium exports tether culling subjects editor batch viewer guest
    branding share subject-gallery books shooter home stream`,
};

function oneDirection([parent, names]) {
  const order = names.split(/\s+/).map((name) => `${parent}/${name}`);
  const unplaced = foldersIn(parent).find((folder) => !order.includes(folder));
  if (unplaced) throw new Error(`Give ${unplaced} its place in FEATURES.`);
  const message = 'Features import each other in one direction only: see FEATURES in eslint.config.mjs.';
  const zones = order.slice(0, -1).map((target, at) => ({ target, from: order.slice(at + 1), message }));
  const project = fileURLToPath(fromRoot(parent.includes('mobile') ? 'apps/mobile/tsconfig.json' : 'tsconfig.json'));
  return {
    files: [`${parent}/**`],
    // The very object that Expo's configuration registers: ESLint refuses a second one.
    plugins: imports.flatConfigs.recommended.plugins,
    settings: { 'import/resolver': { typescript: { project } } },
    rules: { 'import/no-restricted-paths': ['error', { zones, basePath: fileURLToPath(fromRoot('.')) }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/', 'apps/mobile/{ios,android}/', '**/expo-env.d.ts'] },
  { ignores: ['apps/{mobile,guest}/**'], extends: [js.configs.recommended, ts.configs.recommended] },
  {
    files: ['apps/{mobile,guest}/**/*.{ts,tsx,js,mjs,cjs}'],
    extends: [expo],
    // tsc and the bundlers check imports, and know the platform twins.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  boundaries,
  Object.entries(FEATURES).map(oneDirection),
);
