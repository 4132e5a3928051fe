import { startOauthStandIn } from './oauthStandIn';

const isoDate = ({ year, month, day }) => new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);

export const civilDate = (date) => {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
};

export const googleRefusal = (status, reason) => ({ status, body: { error: { code: status, details: [{ reason }] } } });

const TYPES = {
  steps: { scope: 'activity_and_fitness' },
  sleep: {
    scope: 'sleep',
    pageSize: 25,
    field: 'sleep.interval.civil_end_time',
    valueOf: ({ sleep: { interval } }) =>
      new Date(Date.parse(interval.endTime) + parseInt(interval.endUtcOffset, 10) * 1000).toISOString(),
  },
  'daily-resting-heart-rate': {
    scope: 'health_metrics',
    field: 'daily_resting_heart_rate.date',
    valueOf: (point) => isoDate(point.dailyRestingHeartRate.date),
  },
  'blood-glucose': {
    scope: 'health_metrics',
    field: 'blood_glucose.sample_time.physical_time',
    valueOf: (point) => point.bloodGlucose.sampleTime.physicalTime,
  },
};

export const glucosePoint = (id, physicalTime, value, measurementTiming = undefined) => ({
  dataPointName: id && `users/1/dataTypes/blood-glucose/dataPoints/${id}`,
  bloodGlucose: {
    bloodGlucoseMilligramsPerDeciliter: value,
    sampleTime: { physicalTime, utcOffset: '-18000s' },
    measurementTiming,
  },
});

const rollUp = (steps, { range, windowSizeDays, pageSize }) => {
  const [start, end] = [isoDate(range.start.date), isoDate(range.end.date)];
  if (!windowSizeDays || pageSize || Date.parse(end) - Date.parse(start) > 90 * 86_400_000) {
    return googleRefusal(400, 'INVALID_ROLLUP_QUERY_DURATION');
  }
  const points = Object.entries(steps)
    .filter(([date]) => date >= start && date < end)
    .map(([date, count]) => ({ civilStartTime: { date: civilDate(date), time: {} }, steps: { countSum: `${count}` } }));
  return { status: 200, body: points.length > 0 ? { rollupDataPoints: points.reverse() } : {} };
};

const reconcile = (points, { field, valueOf, pageSize = 1440 }, { filter, pageToken }) => {
  const [, first, from, second, before] = /^(\S+) >= "(.+)" AND (\S+) < "(.+)"$/.exec(filter) ?? [];
  if (first !== field || second !== field) return googleRefusal(400, 'INVALID_DATA_POINT_FILTER');
  const found = points.filter((point) => valueOf(point) >= from && valueOf(point) < before).reverse();
  if (found.length === 0) return { status: 200, body: {} };
  // The first page is empty but has a token.
  if (!pageToken) return { status: 200, body: { nextPageToken: '0' } };
  const end = Number(pageToken) + pageSize;
  const nextPageToken = end < found.length ? String(end) : undefined;
  return { status: 200, body: { dataPoints: found.slice(end - pageSize, end), nextPageToken } };
};

export const startGoogleStandIn = () =>
  startOauthStandIn({
    prefix: 'FITBIT',
    rotatesRefreshToken: false,
    grantScope: (scope) => scope,
    addDataRoutes: (app, standIn) => {
      standIn.data = { steps: {}, sleep: [], 'daily-resting-heart-rate': [], 'blood-glucose': [] };
      app.get('/v4/users/me/identity', () => ({ name: 'users/me/identity', healthUserId: '1' }));
      app.all('/v4/users/me/dataTypes/:type/:action', ({ params: { type, action }, query, body, scopes }, reply) => {
        let answer = googleRefusal(400, 'UNSUPPORTED_DATA_TYPE_ACTION');
        if (!scopes.some((scope) => scope.includes(`googlehealth.${TYPES[type].scope}`))) {
          answer = googleRefusal(403, 'MISSING_OAUTH_SCOPE');
        } else if (type === 'steps' && action === 'dataPoints:dailyRollUp') {
          answer = rollUp(standIn.data.steps, body);
        } else if (action === 'dataPoints:reconcile') {
          answer = reconcile(standIn.data[type], TYPES[type], query);
        }
        return reply.code(answer.status).send(answer.body);
      });
    },
  });
