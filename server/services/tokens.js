import { createHash, createHmac, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('hex');

export const hashToken = (token) => createHash('sha256').update(token).digest('hex');

/** A hash that cannot be made from the database alone. */
export const keyedHash = (secret, ...parts) =>
  createHmac('sha256', secret).update(parts.join('\n')).digest('hex');
