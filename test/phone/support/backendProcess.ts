// Hosts the real handlers and the mock school in a child process, outside React Native's globals.
import { startBackend } from '../../support/backend';

const backendStartup = startBackend();

process.on('message', async ({ id, endpoint, request, uid }) => {
  try {
    process.send({ id, output: await (await backendStartup).dispatch(endpoint, request, uid) });
  } catch (error) {
    process.send({ id, errorCode: error.code ?? 'unexpected' });
  }
});
process.on('disconnect', () => process.exit());
