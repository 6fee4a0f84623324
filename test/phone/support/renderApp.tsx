import { fork } from 'node:child_process';
import { AppError } from '@nextbell/contract';
import { campusData } from '@nextbell/contract/campus/data';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { bootstrapApp } from '@/app/bootstrap';
import { createNativeDevice } from '@/device/native';
import { getQueryClient } from '@/shared/api/queryClient';
import { createRuntime } from '@/shared/runtime/createRuntime';
import { DEFAULT_NOW } from '../../../dev/environment';
import { thirdYearLogin } from '../../support/logins';
import { createMemoryFirebase } from '../../support/memoryFirebase';

function createFirebaseClients(backendProcess) {
  const pendingCalls = [];
  backendProcess.on('message', ({ id, output, errorCode }) => {
    if (errorCode) pendingCalls[id].reject(new AppError(errorCode, 'The backend call failed'));
    else pendingCalls[id].resolve(JSON.parse(JSON.stringify(output)));
  });
  return createMemoryFirebase(
    (endpoint, request, uid) =>
      new Promise((resolve, reject) =>
        backendProcess.send({
          id: pendingCalls.push({ resolve, reject }) - 1,
          endpoint,
          request,
          uid,
        }),
      ),
  );
}

/** Renders the app with the native device services, and signs in. */
export async function renderSignedInApp() {
  // The app updates from its own timers and responses, which no `act` scope covers.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const backendProcess = fork(require.resolve('./backendProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const device = { ...createNativeDevice(), clock: { getNow: () => DEFAULT_NOW } };
  const runtime = createRuntime({
    device,
    campusData,
    loadFirebase: async () => createFirebaseClients(backendProcess),
  });
  render(<App runtime={runtime} bootstrap={bootstrapApp(runtime)} />);

  fireEvent.changeText(await screen.findByLabelText('Student ID'), thirdYearLogin.studentId);
  fireEvent.changeText(screen.getByLabelText('Password'), thirdYearLogin.password);
  fireEvent.press(screen.getByText('Sign in'));
  return {
    runtime,
    close() {
      backendProcess.kill();
      // A query's garbage collection timer would keep an in-band Jest run alive.
      getQueryClient(runtime).clear();
    },
  };
}
