import type { ErrorCode, ErrorReply } from '@protocol/core/sync';

/** `foreign` is an answer that is not the server's own, such as a proxy's error page. */
type Cause = ErrorCode | 'unreachable' | 'timeout' | 'foreign';

/** A call that failed. `message` is the server's own wording when it answered. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: Cause,
    message: string,
    readonly status = 0,
  ) {
    super(message);
  }
}

export const hasCode = (error: unknown, ...codes: Cause[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

export const isUnreachable = (error: unknown): boolean => hasCode(error, 'unreachable', 'timeout', 'foreign');

/** For a reply that failed, or that lacks `SERVER_HEADER`. */
export const errorOfReply = (status: number, isOurs: boolean, body: string): ApiError => {
  const foreign = new ApiError('foreign', `Something other than the server answered ${status}`, status);
  try {
    const { code, message } = JSON.parse(body) as ErrorReply;
    return isOurs && code ? new ApiError(code, message, status) : foreign;
  } catch {
    return foreign;
  }
};
