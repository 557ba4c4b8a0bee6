import { formOf } from '../../support/index.js';
import { Verbatim } from './values.js';

/** Each operation of an OpenAPI description, with its `fields` as `{ in, name, schema }`. */
export const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
      const [bodyType, body] = Object.entries(requestBody?.content ?? {})[0] ?? [];
      const inBody = Object.entries(body?.schema.properties ?? {}).map(([name, schema]) => ({
        in: 'body',
        name,
        schema,
      }));
      return { method: method.toUpperCase(), path, bodyType, fields: [...parameters, ...inBody] };
    }),
  );

const asJson = (value) => (value instanceof Verbatim ? value.text : JSON.stringify(value));
const asText = (value) => (typeof value === 'string' ? value : asJson(value));
const asPart = (value) => (Buffer.isBuffer(value) ? value : asText(value));
const inUrl = (value) =>
  value instanceof Verbatim ? value.text : encodeURIComponent(String(asText(value)).toWellFormed());

/** Sends `values`, by field name. `wholeBody` among them takes the place of all the body's fields. */
export function sendOperation(user, { method, path, bodyType, fields }, values) {
  const given = (place) =>
    fields
      .filter((field) => field.in === place && values[field.name] !== undefined)
      .map(({ name }) => [name, values[name]]);
  const query = given('query').flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}=${inUrl(one)}`),
  );
  const address = `${path.replace(/\{(\w+)\}/g, (match, name) => inUrl(values[name]))}?${query.join('&')}`;
  if (!bodyType) return user.send(method, address);

  const body =
    bodyType === 'multipart/form-data'
      ? formOf(Object.fromEntries(given('body').map(([name, value]) => [name, asPart(value)])))
      : {
          headers: { 'content-type': bodyType },
          raw: `{${given('body').map(([name, value]) => `"${name}":${asJson(value)}`)}}`,
        };
  return user.send(
    method,
    address,
    'wholeBody' in values ? { ...body, raw: asJson(values.wholeBody) } : body,
  );
}
