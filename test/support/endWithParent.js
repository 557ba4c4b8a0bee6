// Loaded into a test server, so that a test run that crashes or is killed leaves no server behind.
process.stdin.on('end', () => process.exit(1)).resume();
