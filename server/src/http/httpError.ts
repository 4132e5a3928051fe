import { describeIssues } from '@protocol/core/records';
import type { ErrorCode, ErrorReply } from '@protocol/core/sync';
import { z } from 'zod';
import { plainMessage } from './plainMessages';

z.config({ customError: plainMessage });

const USUAL_CODES: Record<number, ErrorCode> = {
  401: 'not-accepted',
  403: 'forbidden',
  404: 'not-found',
  409: 'conflict',
  410: 'account-deleted',
  413: 'too-large',
  415: 'wrong-type',
  423: 'busy',
  426: 'update-required',
  429: 'rate-limited',
  500: 'server-fault',
  502: 'provider-failed',
  503: 'unavailable',
};

/** A refusal whose message is meant for the caller. Its code follows from the status unless one is given. */
export class HttpError extends Error {
  readonly body: ErrorReply;
  readonly headers: Record<string, string>;

  constructor(
    readonly statusCode: number,
    message: string,
    { code, headers = {} }: { code?: ErrorCode; headers?: Record<string, string> } = {},
  ) {
    super(message);
    this.body = { code: code ?? USUAL_CODES[statusCode] ?? 'invalid', message };
    this.headers = headers;
  }
}

export const notFound = (): HttpError => new HttpError(404, 'Not found');

export const accountDeleted = (): HttpError => new HttpError(410, 'This account was deleted');

export const parseOrRefuse = <T>(schema: z.ZodType<T>, input: unknown): T => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(400, describeIssues(result.error));
  }
  return result.data;
};
