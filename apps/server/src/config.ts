import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { SetupError } from './errors';
import { accountSettings, missingAccountSetting } from './features/accounts/settings';
import { ftpSettings } from './features/ftp/settings';

const choice = <const T extends readonly [string, ...string[]]>(...values: T) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `expected ${values.join(' or ')}`));
const whole = (min: number, max: number) => {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};
const folder = z.string().transform((path) => resolve(path));
const origin = z
  .url({ protocol: /^https?$/, error: 'expected an address such as https://photos.example.com', abort: true })
  .refine((url) => new URL(url).pathname === '/', 'expected an address without a path')
  .transform((url) => new URL(url).origin);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);
const proxies = z
  .string()
  .transform((list) => list.toLowerCase().match(/[^\s,]+/g) ?? [list])
  .refine(
    (list) => list.every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0')),
    "expected your proxies' IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8",
  );

const settings = z.object({
  ...accountSettings,
  ...ftpSettings,
  PORT: whole(0, 65_535).default(4780),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: proxies.optional(),
  DNS_SERVERS: z
    .string()
    .regex(/^[\da-f.:[\]]+([\s,]+[\da-f.:[\]]+)*$/i, 'expected IP addresses with commas between')
    .transform((list) => list.split(/[\s,]+/))
    .optional(),
  DATA_DIR: folder.prefault('data'),
  STORAGE_LIMIT_GB: z.coerce.number('expected a number').positive('expected a number above 0').optional(),
  FACE_MODEL: z.string().optional(),
  FACE_RETENTION_DAYS: whole(1, 36_500).default(365),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|memory:$)/, 'expected postgres://user:password@host/database')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'expected an http or https address' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  RUN_JOBS: z.stringbool({ error: 'expected true or false' }).default(true),
  VISION_THREADS: whole(1, 256).default(availableParallelism()),
  BILLING: choice('off', 'local').default('off'),
  RATE_LIMIT_SCALE: z.coerce.number('expected a number').positive('expected a number above 0').default(1),
  METRICS_TOKEN: z.string().min(16, 'expected at least 16 characters').optional(),
  LOG_LEVEL: choice('silent', 'error', 'warn', 'info', 'debug').default('warn'),
});

export type Config = z.infer<typeof settings>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`Bad setting ${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}.`);
  if (!data.S3_BUCKET && (data.S3_ENDPOINT || data.S3_ACCESS_KEY_ID)) {
    throw new SetupError('Bad setting S3_BUCKET: it is needed with the other S3 settings.');
  }
  const missing = missingAccountSetting(data);
  if (missing) throw new SetupError(`Bad setting ${missing}.`);
  return data;
}

export function usesPostgres(config: Config): boolean {
  return config.DATABASE_URL?.startsWith('postgres') ?? false;
}
