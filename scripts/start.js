import './ready.js';

await import('../server/cli.js');
