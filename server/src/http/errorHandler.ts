import { LIMITS } from '@protocol/core/records';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './httpError';

const messageOf = (error: FastifyError): string =>
  error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
    ? `The body is too large. JSON may take up to ${LIMITS.jsonBodyBytes / 1024 / 1024} MB`
    : error.message;

export const handleError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
  if (error instanceof HttpError) {
    return reply.code(error.statusCode).headers(error.headers).send({ message: error.message });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: messageOf(error) });
  }
  if (request.raw.readableAborted) {
    return reply.code(400).send({ message: 'The body was cut short' });
  }
  request.log.error({ route: request.routeOptions.url, err: error }, 'request failed');
  return reply.code(500).send({ message: 'The server could not do that. Try again in a moment' });
};
