import swagger from '@fastify/swagger';
import { describeIssues } from '@protocol/core/records';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { HttpError } from './httpError';
import type { Api } from './routes';

// Copying a value, as text or to a worker thread, takes the stack as deep as the value goes.
const MOST_LEVELS = 20;

const isDeeperThan = (levels: number, value: unknown): boolean => {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  if (levels === 0 || Array.isArray(value)) {
    return levels === 0 || (value as unknown[]).some((member) => isDeeperThan(levels - 1, member));
  }
  // A body may hold a million objects, so none is turned into a list.
  for (const name in value) {
    if (isDeeperThan(levels - 1, (value as Record<string, unknown>)[name])) {
      return true;
    }
  }
  return false;
};

/** Checks requests with their routes' zod schemas, and describes the API from the same schemas. */
export const installSchemas = async (api: Api): Promise<void> => {
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    if (isDeeperThan(MOST_LEVELS, input)) {
      return { error: new HttpError(400, `JSON may be nested up to ${MOST_LEVELS} levels deep`) };
    }
    const result = schema.safeParse(input ?? (httpPart === 'body' ? {} : input));
    return result.success ? { value: result.data } : { error: new HttpError(400, describeIssues(result.error)) };
  });
  // Reply schemas only describe: what is stored was checked on the way in.
  api.setSerializerCompiler(() => JSON.stringify);

  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Patient Protocol', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
};
