import { createHash, randomUUID } from 'node:crypto';
import Fastify from 'fastify';

/** The OAuth half of a provider on loopback. Its consent page agrees at once, unless `declines` is set. */
export const startOauthStandIn = async ({ prefix, rotatesRefreshToken, grantScope, addDataRoutes }) => {
  const standIn = {
    codes: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    issued: [],
    refreshes: 0,
    revocations: 0,
    dataCalls: [],
    clientSecret: 'sample-secret',
    declines: false,
    untickedScopes: [],
    /** Runs before each data call. May wait, or give `{ status, body, headers }` to answer in its place. */
    intercept: undefined,
    killGrants: () => [standIn.accessTokens, standIn.refreshTokens].forEach((tokens) => tokens.clear()),
  };
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, text, done) =>
    done(null, Object.fromEntries(new URLSearchParams(text))),
  );
  const issue = (tokens, scopes) => {
    const token = randomUUID();
    tokens.set(token, scopes);
    standIn.issued.push(token);
    return token;
  };

  app.get('/authorize', ({ query }, reply) => {
    const code = randomUUID();
    standIn.codes.set(code, query);
    const answer = standIn.declines ? { error: 'access_denied' } : { code };
    return reply.redirect(`${query.redirect_uri}?${new URLSearchParams({ ...answer, state: query.state })}`);
  });
  app.post('/token', ({ body }, reply) => {
    if (body.client_secret !== standIn.clientSecret) return reply.code(401).send({ error: 'invalid_client' });
    let scopes;
    let getsRefreshToken = rotatesRefreshToken;
    if (body.grant_type === 'authorization_code') {
      const asked = standIn.codes.get(body.code);
      standIn.codes.delete(body.code);
      const challenge = createHash('sha256').update(body.code_verifier).digest('base64url');
      if (asked?.code_challenge === challenge && asked.redirect_uri === body.redirect_uri) {
        scopes = asked.scope.split(' ').filter((scope) => !standIn.untickedScopes.some((name) => scope.includes(name)));
        getsRefreshToken ||= asked.access_type === 'offline' && asked.prompt === 'consent';
      }
    } else {
      standIn.refreshes += 1;
      scopes = standIn.refreshTokens.get(body.refresh_token);
      if (rotatesRefreshToken) standIn.refreshTokens.delete(body.refresh_token);
    }
    if (!scopes) return reply.code(400).send({ error: 'invalid_grant' });
    return {
      access_token: issue(standIn.accessTokens, scopes),
      refresh_token: getsRefreshToken ? issue(standIn.refreshTokens, scopes) : undefined,
      expires_in: 3600,
      token_type: 'Bearer',
      scope: scopes.map(grantScope).join(' '),
    };
  });
  app.post('/revoke', ({ body }) => {
    if (standIn.refreshTokens.delete(body.token)) standIn.revocations += 1;
    return {};
  });
  await app.register(async (data) => {
    data.addHook('preHandler', async (request, reply) => {
      standIn.dataCalls.push(request.url);
      const answer = await standIn.intercept?.(request);
      if (answer)
        return reply
          .code(answer.status)
          .headers(answer.headers ?? {})
          .send(answer.body ?? {});
      request.scopes = standIn.accessTokens.get(request.headers.authorization.replace('Bearer ', ''));
      return request.scopes ? undefined : reply.code(401).send({ detail: 'Invalid token' });
    });
    addDataRoutes(data, standIn);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const settings = {
    CLIENT_ID: 'sample-client',
    CLIENT_SECRET: standIn.clientSecret,
    AUTHORIZE_URL: `${url}/authorize`,
    TOKEN_URL: `${url}/token`,
    REVOKE_URL: `${url}/revoke`,
    API_URL: url,
  };
  const environment = Object.fromEntries(Object.entries(settings).map(([name, value]) => [`${prefix}_${name}`, value]));
  return Object.assign(standIn, { environment, stop: () => app.close() });
};
