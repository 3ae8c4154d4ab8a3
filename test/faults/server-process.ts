import { startTestServer } from '../support/test-server';

// The server in a process of its own, so that a test can kill it outright.
const [databaseUrl, port] = process.argv.slice(2);
await startTestServer({ databaseUrl, port: Number(port) });
process.send('listening');
