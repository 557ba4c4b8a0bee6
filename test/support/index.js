export { clientOf, PASSWORD, signIn, signUp } from './accounts.js';
export { createClient, formOf } from './client.js';
export { makeJpeg } from './jpeg.js';
export { REPAIR } from './leaks.js';
export { buildOrganization } from './organization.js';
export { createDatabase, queryPostgres, startPostgresCluster } from './postgres.js';
export { startTestServer } from './server.js';
export { mailFilesTo, startSmtpInbox } from './smtp.js';
export { atOnce, eventually } from './wait.js';
