import { resolve } from 'node:path';
import { describeIssues } from '@protocol/core/records';
import { z } from 'zod';

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', '[::1]', 'localhost'];

/** A setting that lists several values, with commas between them. */
export const listSetting = <T>(item: z.ZodType<T, string>): z.ZodType<T[], string> =>
  z
    .string()
    .transform((text) =>
      text
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item));

// Trusting everyone would let any caller choose the address that limits count.
const proxyField = z
  .string()
  .refine(
    (text) =>
      z
        .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])])
        .safeParse(text).success && !text.endsWith('/0'),
    "Use the proxy's own IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/24",
  );

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Use an address such as https://protocol.example.org' }).optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: listSetting(proxyField).default([]),
  SIGN_UP: z.enum(['invited', 'open'], 'Use invited or open').optional(),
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
  /** The paths of the server's own certificate and key. */
  certificate: { cert: string; key: string } | undefined;
  /** The addresses of the proxies that end TLS. */
  proxies: string[];
  /** Only this machine can reach the server. */
  isLocal: boolean;
  /** With `invited`, only an address that has an account can sign in. */
  signUp: 'invited' | 'open';
  /** From its own certificate, or from a proxy. */
  hasTls: boolean;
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
  const { TLS_CERT: cert, TLS_KEY: key, TRUST_PROXY: proxies } = env;
  if (Boolean(cert) !== Boolean(key)) {
    throw new Error('Set both TLS_CERT and TLS_KEY, or neither');
  }
  const publicHost = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : env.HOST;
  const isLocal = LOOPBACK_HOSTS.includes(env.HOST) && LOOPBACK_HOSTS.includes(publicHost) && proxies.length === 0;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR ?? defaultDataDir),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    forumUrl: env.FORUM_URL,
    certificate: cert && key ? { cert, key } : undefined,
    proxies,
    isLocal,
    signUp: env.SIGN_UP ?? (isLocal ? 'open' : 'invited'),
    hasTls: Boolean(cert) || proxies.length > 0,
    environment,
  };
};
