/** What the `code` of a refusal can be. The app acts on these, never on a status or a message. */
export type ErrorCode =
  | 'invalid'
  | 'not-accepted'
  | 'session-expired'
  | 'forbidden'
  | 'not-found'
  | 'conflict'
  | 'account-deleted'
  | 'too-large'
  | 'no-room'
  | 'wrong-type'
  | 'busy'
  | 'update-required'
  | 'rate-limited'
  | 'provider-failed'
  | 'mail-failed'
  | 'unavailable'
  | 'server-fault';

export interface ErrorReply {
  code: ErrorCode;
  message: string;
}
