import type { SocialProvider, SocialSignIn } from '@gallery/contract';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as oidc from 'openid-client';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { Refusal } from '../../errors';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_SECONDS = 10;
const REMEMBER_MS = 3600_000;

interface Provider {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  secret(): Promise<string | undefined>;
  scopes: string[];
  extraParams: Record<string, string>;
}

export interface Providers {
  /** Leaves out a provider that cannot be reached. */
  list(): Promise<SocialProvider[]>;
  /** The checked claims about whoever signed in. */
  exchange(signIn: SocialSignIn): Promise<oidc.IDToken>;
}

/** Apple's client secret is a short-lived token that the operator's key signs. */
export function appleSecret({
  APPLE_CLIENT_ID,
  APPLE_TEAM_ID,
  APPLE_KEY_ID,
  APPLE_PRIVATE_KEY,
}: Config): Promise<string> {
  return new SignJWT({ iss: APPLE_TEAM_ID, sub: APPLE_CLIENT_ID, aud: APPLE })
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(APPLE_PRIVATE_KEY!);
}

function configured(config: Config): Provider[] {
  const standard = { scopes: ['openid', 'email', 'profile'], extraParams: {} };
  const all = [
    {
      ...standard,
      id: 'google',
      name: 'Google',
      issuer: 'https://accounts.google.com',
      clientId: config.GOOGLE_CLIENT_ID,
      secret: async () => config.GOOGLE_CLIENT_SECRET,
    },
    {
      id: 'apple',
      name: 'Apple',
      issuer: APPLE,
      clientId: config.APPLE_CLIENT_ID,
      secret: () => appleSecret(config),
      scopes: ['openid', 'email'],
      // Apple gives the address only to a client that takes its answer as a posted form.
      extraParams: { response_mode: 'form_post' },
    },
    {
      ...standard,
      id: 'oidc',
      name: config.OIDC_NAME,
      issuer: config.OIDC_ISSUER,
      clientId: config.OIDC_CLIENT_ID,
      secret: async () => config.OIDC_CLIENT_SECRET,
    },
  ];
  return all.filter((provider) => provider.clientId) as Provider[];
}

/** Plain HTTP passes the settings' check on loopback only. */
const isPlain = ({ issuer }: Provider): boolean => issuer.startsWith('http:');

function clientAuth(server: oidc.ServerMetadata, secret: string | undefined): oidc.ClientAuth {
  if (!secret) return oidc.None();
  // Basic is the standard's default, and Apple takes only the other.
  const takesPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
  return takesPost ? oidc.ClientSecretPost(secret) : oidc.ClientSecretBasic(secret);
}

export function createProviders({ config, log, site }: Pick<Context, 'config' | 'log' | 'site'>): Providers {
  const providers = configured(config);
  const redirectUri = (): string => `${site.url}/auth/callback`;
  const discovered = new LRUCache<Provider, oidc.ServerMetadata>({
    max: 3,
    ttl: REMEMBER_MS,
    async fetchMethod(provider) {
      const options = { timeout: TIMEOUT_SECONDS, execute: isPlain(provider) ? [oidc.allowInsecureRequests] : [] };
      return (
        await oidc.discovery(new URL(provider.issuer), provider.clientId, undefined, undefined, options)
      ).serverMetadata();
    },
  });

  // Only the message is logged: the library's errors carry tokens.
  const report = ({ id }: Provider, error: unknown): void =>
    log.warn({ provider: id, reason: String(error) }, 'sign-in provider failed');

  async function claimsFrom(provider: Provider, { code, codeVerifier, iss }: SocialSignIn): Promise<oidc.IDToken> {
    const server = await discovered.forceFetch(provider);
    const client = new oidc.Configuration(
      server,
      provider.clientId,
      undefined,
      clientAuth(server, await provider.secret()),
    );
    client.timeout = TIMEOUT_SECONDS;
    if (isPlain(provider)) oidc.allowInsecureRequests(client);

    const answer = new URL(`${redirectUri()}?${new URLSearchParams({ code, ...(iss && { iss }) })}`);
    const checks = {
      pkceCodeVerifier: codeVerifier,
      expectedNonce: await oidc.calculatePKCECodeChallenge(codeVerifier),
    };
    const tokens = await oidc.authorizationCodeGrant(client, answer, checks);
    const claims = tokens.claims()!;
    if (claims.email || !server.userinfo_endpoint) return claims;
    // Some issuers keep the address out of the token.
    const { email, email_verified, name } = await oidc.fetchUserInfo(client, tokens.access_token, claims.sub);
    return { ...claims, email, email_verified, name };
  }

  return {
    async list() {
      const listed = providers.map(async (provider) => {
        const server = await discovered.fetch(provider).catch((error) => report(provider, error));
        const { id, name, clientId, scopes, extraParams } = provider;
        const authorizationEndpoint = server?.authorization_endpoint;
        return authorizationEndpoint
          ? [{ id, name, clientId, scopes, extraParams, authorizationEndpoint, redirectUri: redirectUri() }]
          : [];
      });
      return (await Promise.all(listed)).flat();
    },

    async exchange(signIn) {
      const provider = providers.find(({ id }) => id === signIn.provider);
      if (!provider)
        throw new Refusal('invalid', 'unknown_provider', 'This server does not offer that way to sign in.');
      return claimsFrom(provider, signIn).catch((error) => {
        report(provider, error);
        throw new Refusal(
          'unauthenticated',
          'social_refused',
          `The sign-in with ${provider.name} could not be confirmed. Try again.`,
        );
      });
    },
  };
}
