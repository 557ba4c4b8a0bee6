import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorReply } from '../../../domain/replies/errors.js';

const { version, description } = createRequire(import.meta.url)('../../../package.json');

/** Adds the error reply, which every route has in common. */
const transform = ({ schema, ...route }) =>
  jsonSchemaTransform({
    ...route,
    schema: { ...schema, response: { ...schema?.response, default: errorReply } },
  });

export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Roof Leak Reporting', description, version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform,
  });
