import { OAuth2Server } from 'oauth2-mock-server';

/** An OpenID Connect issuer on loopback, which signs in whoever `person` describes. */
export async function startProvider() {
  const oauth = new OAuth2Server();
  await oauth.issuer.keys.generate('RS256');
  await oauth.start(0, '127.0.0.1');
  oauth.issuer.url = `http://127.0.0.1:${oauth.address().port}`;
  const provider = {
    service: oauth.service,
    person: {} as Record<string, unknown>,
    settings: {
      OIDC_ISSUER: oauth.issuer.url,
      OIDC_CLIENT_ID: 'gallery',
      OIDC_CLIENT_SECRET: 'secret',
      OIDC_NAME: 'Studio ID',
    },
    close: () => oauth.stop(),
  };
  oauth.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.person));
  return provider;
}
