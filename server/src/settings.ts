import { resolve } from 'node:path';
import { describeIssues } from '@protocol/core/records';
import { z } from 'zod';

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost'];

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  FORUM_URL: z.url({ protocol: /^https$/, error: 'Use an https address' }).optional(),
});

export type Environment = Readonly<Record<string, string | undefined>>;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  forumUrl: string | undefined;
  /** Only this machine can reach the server. */
  isLocal: boolean;
  /** For the parts that read settings of their own with `parseEnvironment`. */
  environment: Environment;
}

/** A variable that is set but empty counts as not set. */
export const parseEnvironment = <T>(schema: z.ZodType<T>, environment: Environment): T => {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success) {
    throw new Error(`Check these settings. ${describeIssues(result.error)}`);
  }
  return result.data;
};

export const readSettings = (environment: Environment, defaultDataDir = 'data'): Settings => {
  const env = parseEnvironment(environmentSchema, environment);
  const publicHost = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : env.HOST;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR ?? defaultDataDir),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    forumUrl: env.FORUM_URL,
    isLocal: LOOPBACK_HOSTS.includes(env.HOST) && LOOPBACK_HOSTS.includes(publicHost) && !environment.TRUST_PROXY,
    environment,
  };
};
