import swagger from '@fastify/swagger';
import { describeIssues } from '@protocol/core/records';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { HttpError } from './httpError';
import type { Api } from './routes';

/** Checks requests with their routes' zod schemas, and describes the API from the same schemas. */
export const installSchemas = async (api: Api): Promise<void> => {
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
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
