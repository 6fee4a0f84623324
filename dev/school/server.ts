import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { LOOPBACK_HOST, WEB_URL } from '../environment';
import { injectFaults } from './faults';
import type { SchoolApp, SchoolEnv } from './module';
import { schoolModules } from './modules';
import { createSisApp } from './sis/app';
import { createSchoolState, type SchoolConfig } from './state';

export interface MockSchool {
  url: string;
  close(): Promise<void>;
}

function createSchoolApp(): SchoolApp {
  let state = createSchoolState();
  const app = new Hono<SchoolEnv>();

  app.use(async (context, next) => {
    context.set('state', state);
    await next();
  });
  app.use(injectFaults);

  app.use('/control/*', cors({ origin: [WEB_URL, WEB_URL.replace(LOOPBACK_HOST, 'localhost')] }));
  app.post('/control/reset', context => {
    state = createSchoolState();
    return context.json({});
  });
  app.post('/control/config', async context =>
    context.json(Object.assign(state.config, await context.req.json<Partial<SchoolConfig>>())),
  );
  app.post('/control/expire-sessions', context => {
    state.studentIdBySessionId.clear();
    return context.json({});
  });
  app.get('/control/requests', context => context.json(state.requestPaths));

  for (const schoolModule of schoolModules) schoolModule.registerRoutes?.(app);
  app.route('/utaipei', createSisApp(schoolModules));
  return app;
}

const assignedPorts = new Set<number>();

/**
 * Port 0 selects a port that no earlier school in this process had. The functions cache by URL, so
 * a repeated port would serve one test the stale pages of another.
 */
async function listenOnPort(server: Server, requestedPort: number): Promise<number> {
  await once(server.listen(requestedPort, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  if (requestedPort === 0 && assignedPorts.has(port)) {
    await once(server.close(), 'close');
    return listenOnPort(server, requestedPort);
  }
  assignedPorts.add(port);
  return port;
}

/** Listens on loopback. Port 0 selects a free port. */
export async function startMockSchool(port = 0): Promise<MockSchool> {
  const listener = getRequestListener(createSchoolApp().fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void listener(request, response));
  // Only clients close idle connections, because closing one here can race with its next request.
  server.keepAliveTimeout = 0;
  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnPort(server, port)}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
