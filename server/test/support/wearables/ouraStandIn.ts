import { startOauthStandIn } from './oauthStandIn';

const PAGE_SIZE = 4;

// A bare date means midnight, both ends count, and each collection is matched on a time of its own.
const MATCHED_TIME = {
  daily_activity: ({ day }) => `${day}T04:00`,
  daily_readiness: ({ day }) => `${day}T00:00`,
  sleep: ({ bedtime_start }) => bedtime_start.slice(0, 16),
};

export const startOuraStandIn = () =>
  startOauthStandIn({
    prefix: 'OURA',
    rotatesRefreshToken: true,
    grantScope: (scope) => `extapi:${scope}`,
    addDataRoutes: (app, standIn) => {
      standIn.data = { daily_activity: [], daily_readiness: [], sleep: [] };
      app.get('/v2/usercollection/:name', ({ params: { name }, query, headers, scopes }, reply) => {
        if (!headers['user-agent']?.startsWith('PatientProtocol')) return reply.code(403).send({ detail: 'Forbidden' });
        if (!scopes.includes('daily')) {
          return reply.code(401).send({ detail: 'Token is not authorized access daily scope.' });
        }
        const found = standIn.data[name].filter((item) => {
          const time = MATCHED_TIME[name](item);
          return time >= `${query.start_date}T00:00` && time <= `${query.end_date}T00:00`;
        });
        const end = Number(query.next_token ?? 0) + PAGE_SIZE;
        return { data: found.slice(end - PAGE_SIZE, end), next_token: end < found.length ? String(end) : null };
      });
    },
  });
