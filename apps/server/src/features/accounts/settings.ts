import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { isLoopback } from '@gallery/contract/loopback';

const optional = z.string().optional();

const issuer = z
  .url({ error: 'expected an address such as https://id.example.com', abort: true })
  .refine((url) => url.startsWith('https:') || isLoopback(new URL(url).hostname), 'expected an https address');

/** Settings files often hold a key on one line, with its line breaks spelled out. */
const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue({ code: 'custom', message: "expected the text of Apple's .p8 file" });
    return z.NEVER;
  }
});

export const accountSettings = {
  SIGNUP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['invited', 'open'], 'expected invited or open'))
    .default('invited'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected smtps://user:password@host' }).optional(),
  MAIL_FROM: optional,
  GOOGLE_CLIENT_ID: optional,
  GOOGLE_CLIENT_SECRET: optional,
  APPLE_CLIENT_ID: optional,
  APPLE_TEAM_ID: optional,
  APPLE_KEY_ID: optional,
  APPLE_PRIVATE_KEY: privateKey.optional(),
  OIDC_ISSUER: issuer.optional(),
  OIDC_CLIENT_ID: optional,
  OIDC_CLIENT_SECRET: optional,
  OIDC_NAME: z.string().default('single sign-on'),
};

type Name = keyof typeof accountSettings;

const NEEDED_TOGETHER: Name[][] = [
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['OIDC_ISSUER', 'OIDC_CLIENT_ID'],
];

/** A provider that is half set up would otherwise just not show. */
export function missingAccountSetting(settings: Partial<Record<Name, unknown>>): string | undefined {
  for (const group of NEEDED_TOGETHER) {
    const given = group.find((name) => settings[name]);
    const missing = group.find((name) => !settings[name]);
    if (given && missing) return `${missing}: it is needed with ${given}`;
  }
}
