import { errorCodes } from 'fastify';
import { LIMITS } from '../../../domain/limits.js';
import { invalid } from '../../refusals.js';

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((child) => isDeeperThan(depth - 1, child)));

/** Bodies are JSON. A missing one counts as `{}`, whatever Content-Type the client gave it. */
export function parseBodies(app) {
  const unlessEmpty = (parse) => (request, text, done) =>
    text === '' ? done(null) : parse(request, text, done);
  const refuse = (request, text, done) => done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    unlessEmpty(app.getDefaultJsonParser('error', 'error')),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, unlessEmpty(refuse));
  app.addHook('preValidation', async (request) => {
    request.body ??= {};
    if (isDeeperThan(LIMITS.bodyDepth, request.body))
      throw invalid({ body: `Nested more than ${LIMITS.bodyDepth} deep` });
  });
}
