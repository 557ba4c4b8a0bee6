import { config } from 'zod';

// Otherwise it compiles schemas with eval, which the web app's content security policy forbids.
config({ jitless: true });
