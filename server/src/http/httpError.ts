import { describeIssues } from '@protocol/core/records';
import type { z } from 'zod';

/** A refusal whose message is meant for the caller. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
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
