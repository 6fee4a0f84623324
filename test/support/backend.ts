import { signInCall } from '@nextbell/contract/auth';
import { createFunctionSettings, FUNCTION_SECRETS } from '../../dev/functionSettings';
import { createSchoolControl } from '../../dev/school/control';
import { startMockSchool } from '../../dev/school/server';
import { dispatchRequest } from '../../functions/src/handler';
import { handlers } from '../../functions/src/handlers';

/** Runs the real handlers in this process against a mock school on a free port. */
export async function startBackend() {
  const server = await startMockSchool();
  const school = createSchoolControl(server.url);
  const defaultSettings = {
    ...createFunctionSettings(server.url),
    ...FUNCTION_SECRETS,
    // A loaded machine must not cause a timeout. A test of a hanging school sets its own.
    UPSTREAM_TIMEOUT_MS: '120000',
  };

  const backend = {
    school,
    schoolUrl: server.url,
    settings: { ...defaultSettings },
    close: server.close,

    async reset() {
      backend.settings = { ...defaultSettings };
      await school.reset();
    },

    dispatch(endpoint, request, uid) {
      return dispatchRequest(handlers, endpoint, request, {
        settings: backend.settings,
        uid,
        callerAddress: '127.0.0.1',
        createCustomToken: async tokenUid => `token:${tokenUid}`,
        logFailure: () => undefined,
      });
    },

    /** `identity` is the result of `signIn`. The output is validated against the contract. */
    async call(call, input, { uid = null, sealedSession = null } = {}) {
      const request = { name: call.name, input, sealedSession };
      return call.output.parse(await backend.dispatch(call.endpoint, request, uid));
    },

    signIn(credentials) {
      return backend.call(signInCall, { credentials, termId: '115-1' });
    },
  };
  return backend;
}
