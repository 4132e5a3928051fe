export const UNREACHABLE = 0;

/** A call that failed. `message` is the server's own wording when it answered. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    message: string,
    readonly isTimeout = false,
  ) {
    super(message);
  }
}
