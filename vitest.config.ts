import { defineConfig } from 'vitest/config';

/** These restart servers, start commands or move gigabytes. */
const SLOW = [
  'apps/server/test/{accounts,backup,bad-input,database,deletion,edits,face-matching,mail,subjects-erasing,upload-queue,vision-faults,zip}.test.ts',
  'apps/cli/test/*.test.ts',
  'packages/tether/test/drops.test.ts',
];

/** Slow, or in need of more than Node: each has its own npm script, and `.ci/run` calls them all. */
const SUITES: Record<string, string[]> = {
  slow: SLOW,
  scale: ['apps/server/test/*.test.ts', 'apps/server/test/scale/*.test.ts'],
  faults: ['apps/server/test/faults/*.test.ts'],
  peers: ['{apps,packages}/*/test/peers/*.test.ts'],
  package: ['apps/cli/test/package/*.test.ts'],
};

export default defineConfig(({ mode }) => ({
  test: {
    include: SUITES[mode] ?? [
      'packages/*/test/*.test.ts',
      'apps/server/test/*.test.ts',
      ...SLOW.map((files) => `!${files}`),
    ],
    env: { ORT_DISABLE_TELEMETRY: '1', AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Each server under test runs its own vision threads.
    maxWorkers: '75%',
    globalSetup: mode === 'scale' ? ['apps/server/test/support/scale-setup.ts'] : [],
  },
}));
