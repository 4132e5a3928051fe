import { LIMITS } from '@protocol/core/records';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './httpError';

const messageOf = (error: FastifyError): string =>
  error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
    ? `The body is too large. JSON may take up to ${LIMITS.jsonBodyBytes / 1024 / 1024} MB`
    : error.message;

const refusalFor = (error: FastifyError, request: FastifyRequest): HttpError => {
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, messageOf(error));
  }
  if (request.raw.readableAborted) {
    return new HttpError(400, 'The body was cut short');
  }
  request.log.error({ route: request.routeOptions.url, err: error }, 'request failed');
  return new HttpError(500, 'The server could not do that. Try again in a moment');
};

export const handleError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
  const { statusCode, headers, body } = error instanceof HttpError ? error : refusalFor(error, request);
  return reply.code(statusCode).headers(headers).send(body);
};
