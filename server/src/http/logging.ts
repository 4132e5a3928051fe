import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './httpError';
import type { Api } from './routes';

export interface LogStream {
  write: (line: string) => void;
}

const REQUEST_LINE_START = '{"level":"info"';
const LOGGED_FIELDS = ['job', 'provider', 'cause', 'code', 'kind', 'route', 'count'];

// Fastify puts a request's address in some of its messages. An address is never plain words.
const PLAIN_WORDS = /^[A-Za-z ,.'’-]+$/;

/** A message can quote a row, a path or a body, so only the kind of error and where it arose are kept. */
const describeError = (error: Error & { code?: unknown }): object => {
  const stack = error.stack ?? '';
  const messageAt = stack.indexOf(error.message);
  const trace = messageAt === -1 ? '' : stack.slice(messageAt + error.message.length);
  return { kind: error.name, code: error.code, frames: trace.match(/(?<=^ +at ).+/gm) ?? [] };
};

const problemLine = (level: string, [first, second]: unknown[]): string => {
  const fields = (typeof first === 'object' && first ? first : {}) as Record<string, unknown>;
  const error = [first, fields.err].find((each) => each instanceof Error);
  const message = [first, second].find((each) => typeof each === 'string');
  return JSON.stringify({
    level,
    time: new Date().toISOString(),
    message: message && message !== error?.message && PLAIN_WORDS.test(message) ? message : 'problem',
    ...Object.fromEntries(
      LOGGED_FIELDS.filter((name) => typeof fields[name] !== 'object').map((name) => [name, fields[name]]),
    ),
    ...(error && describeError(error)),
  });
};

const ignore = (): void => undefined;

/** Stands behind `api.log` and `request.log`, so that what Fastify and its plugins log passes the allow-list too. */
class AllowListLogger implements FastifyBaseLogger {
  level = 'warn';
  silent = ignore;
  trace = ignore;
  debug = ignore;
  info = ignore;
  warn = (...what: unknown[]): void => this.stream.write(`${problemLine('warn', what)}\n`);
  error = (...what: unknown[]): void => this.stream.write(`${problemLine('error', what)}\n`);
  fatal = this.error;

  constructor(private readonly stream: LogStream) {}

  child(): this {
    return this;
  }

  /** Writes one line when the reply has gone, or with a null status when the caller left before it. */
  follow({ method, routeOptions }: FastifyRequest, { raw }: FastifyReply): void {
    const start = performance.now();
    raw.once('close', () => {
      const ms = Math.round((performance.now() - start) * 10) / 10;
      const status = raw.headersSent ? raw.statusCode : null;
      const line = { level: 'info', time: new Date().toISOString(), method, route: routeOptions.url ?? null };
      this.stream.write(`${JSON.stringify({ ...line, status, ms })}\n`);
    });
  }
}

/** For a terminal, where request lines would bury the sign-in code. */
export const problemsOnly = (log: LogStream): LogStream => ({
  write: (line) => void (line.startsWith(REQUEST_LINE_START) || log.write(line)),
});

export const loggingOptions = (log?: LogStream): object => {
  const logger = log && new AllowListLogger(log);
  return {
    loggerInstance: logger,
    // An address that the router refuses meets no hook.
    frameworkErrors: ({ statusCode = 400 }: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
      logger?.follow(request, reply);
      void reply
        .code(statusCode)
        .send(new HttpError(statusCode, `The address is ${statusCode === 414 ? 'too long' : 'malformed'}`).body);
    },
  };
};

export const installLogging = (api: Api): void => {
  const logger = api.log;
  if (!(logger instanceof AllowListLogger)) {
    return;
  }
  api.addHook('onRequest', (request, reply, done) => {
    logger.follow(request, reply);
    done();
  });
  // The error holds the raw bytes of the request, so only its code is passed on.
  api.server.on('clientError', ({ code }: NodeJS.ErrnoException) => {
    if (code !== 'ECONNRESET') {
      logger.warn({ code }, 'unreadable request');
    }
  });
};
