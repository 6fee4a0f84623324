import { randomUUID } from 'node:crypto';
import { getCookie, setCookie } from 'hono/cookie';
import type { SchoolApp, SchoolContext } from '../module';
import { MUTATIONS, QUERIES, type OperationRequest } from './bookingOperations';
import { handleWrite, isPasswordValid } from './state';

const ANONYMOUS_ID = '';

interface GraphqlRequest extends Pick<OperationRequest, 'variables'> {
  operationName: string;
}

/** Starts a new session unless the request has a live one. */
function showHomePage(context: SchoolContext): Response {
  const sessions = context.var.state.studentIdBySessionId;
  let sessionId = getCookie(context, 'HYSESSION') ?? '';
  if (!sessions.has(`booking/${sessionId}`)) {
    sessionId = randomUUID();
    sessions.set(`booking/${sessionId}`, ANONYMOUS_ID);
    setCookie(context, 'HYSESSION', sessionId, { path: '/booking' });
  }
  const pageData = JSON.stringify({ props: { csrfToken: `csrf-${sessionId}` } });
  return context.html(`<script id="__NEXT_DATA__" type="application/json">${pageData}</script>`);
}

async function runOperation(context: SchoolContext): Promise<Response> {
  const { state } = context.var;
  const sessionId = getCookie(context, 'HYSESSION') ?? '';
  const studentId = state.studentIdBySessionId.get(`booking/${sessionId}`);
  if (studentId === undefined || context.req.header('X-CSRF-Token') !== `csrf-${sessionId}`) {
    return context.text('Forbidden', 403);
  }
  const { operationName, variables } = await context.req.json<GraphqlRequest>();
  const respond = (result: object): Response => context.json({ data: { [operationName]: result } });
  // Lets tests count operations, which all share one path.
  state.requestPaths.push(`graphql:${operationName}`);

  if (operationName === 'ssoLogin') {
    const success = isPasswordValid(state, String(variables.user), variables.pass);
    if (success) state.studentIdBySessionId.set(`booking/${sessionId}`, String(variables.user));
    return respond({ success, message: success ? null : '帳號或密碼錯誤' });
  }
  if (studentId === ANONYMOUS_ID) return context.json({ errors: [{ message: 'Unauthorized' }] });

  const request = { state, studentId, variables };
  const runQuery = QUERIES[operationName];
  const runMutation = MUTATIONS[operationName];
  if (runQuery) return respond(runQuery(request));
  if (!runMutation) return context.json({ errors: [{ message: 'Unknown operation' }] }, 400);
  return handleWrite(
    context,
    () => {
      const message = runMutation(request);
      return respond({ success: message === null, message });
    },
    respond({ success: true, message: null }),
  );
}

export function registerBookingSystem(app: SchoolApp): void {
  app.get('/booking/', showHomePage);
  app.post('/booking/api/HyLibWS/graphql', runOperation);
}
