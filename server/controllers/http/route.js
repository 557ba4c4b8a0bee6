import * as z from 'zod';

export const NO_CONTENT = { reply: z.null().describe('Done'), status: 204 };

/**
 * A route's options from its summary and schemas. It answers with `status` unless its handler sets another.
 */
export const route = (summary, { reply: replySchema, status = 200, query, ...schema }, options) => ({
  ...options,
  schema: { summary, response: { [status]: replySchema }, ...(query && { querystring: query }), ...schema },
  async preParsing(request, reply) {
    reply.code(status);
  },
});

/** The same for a route that needs no token. */
export const openRoute = (summary, schemas, options) => route(summary, { ...schemas, security: [] }, options);
