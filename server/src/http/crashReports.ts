import { z } from 'zod';
import { parseEnvironment, type Settings } from '../settings';

const dsnField = z
  .string()
  .trim()
  .regex(
    /^(https:\/\/\w+@[\w.-]+|http:\/\/\w+@(127\.0\.0\.1|localhost))(:\d+)?(\/[\w.-]+)*\/\d+$/,
    'Use the https DSN that Sentry shows, such as https://KEY@sentry.example.org/7',
  );

/** Where the browser build sends crash reports. The server itself sends none. */
export const sentryDsnOf = ({ environment }: Settings): string | undefined =>
  parseEnvironment(z.object({ SENTRY_DSN: dsnField.optional() }), environment).SENTRY_DSN;
