import { setTimeout as sleep } from 'node:timers/promises';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Next } from 'hono';
import type { SchoolContext } from './module';
import type { Fault } from './state';

const OVERSIZED_BYTES = 50_000_000;

function respondWithFault(context: SchoolContext, fault: Exclude<Fault, 'none'>): Response {
  const { outgoing } = context.env;
  switch (fault) {
    case 'busy':
      return context.html("<script>alert('系統繁忙，請稍後再試');history.back();</script>");
    case 'garbage':
      return context.html('<h1>Apache Tomcat</h1><p>\u0000\ufffd java.lang.NullPointerException');
    case 'login-page':
      return context.html('<form><input name=uid><input type=password name=pwd></form>');
    case 'oversized':
      return context.body(new Uint8Array(OVERSIZED_BYTES));
    case 'down':
      outgoing.destroy();
      return RESPONSE_ALREADY_SENT;
    case 'truncated':
      outgoing.writeHead(200, { 'Content-Length': 10_000 });
      outgoing.write('<html><body><table><tr><td>', () => outgoing.destroy());
      return RESPONSE_ALREADY_SENT;
    case 'hang':
      return RESPONSE_ALREADY_SENT;
  }
}

/** Logs each request, then applies the configured latency, fault and response override. */
export async function injectFaults(
  context: SchoolContext,
  next: Next,
): Promise<Response | undefined> {
  const { path } = context.req;
  if (!path.startsWith('/control/')) {
    const { config, requestPaths } = context.var.state;
    const hasFaultStarted = requestPaths.length >= config.faultStartIndex;
    requestPaths.push(path);
    if (config.latencyMs > 0) await sleep(config.latencyMs);
    if (config.fault !== 'none' && hasFaultStarted && path.includes(config.faultPath)) {
      return respondWithFault(context, config.fault);
    }
    const override = Object.entries(config.responseOverrides).find(([suffix]) =>
      path.endsWith(suffix),
    );
    if (override) return context.html(override[1]);
  }
  await next();
  return undefined;
}
