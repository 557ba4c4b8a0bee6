/** A request that the server turns down. Its message is fit to show to the user. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.body = { code, message, ...details };
  }
}

function fieldLabel(field) {
  const words = field.replace(/_id(s?)$/, '$1').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function invalid(fields) {
  const causes = Object.entries(fields).map(([field, cause]) => `${fieldLabel(field)}: ${cause}`);
  return new Refusal(400, 'invalid', causes.join('. '), { fields });
}

export const signedOut = () => new Refusal(401, 'unauthorized', 'Sign in to continue');

export const forbidden = (message) => new Refusal(403, 'forbidden', message);

/** Gives `record`, or refuses: what does not exist and what the caller may not see look the same. */
export function found(record, what) {
  if (!record)
    throw new Refusal(404, 'not_found', `That ${what} was not found, or you no longer have access to it`);
  return record;
}

/** A refusal that a form can show beside one field. */
export const fieldRefusal = (statusCode, code, field, message) =>
  new Refusal(statusCode, code, message, { fields: { [field]: message } });
