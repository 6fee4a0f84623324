import {
  AppError,
  errorDetailsSchema,
  FUNCTIONS_REGION,
  type CallRequest,
  type Endpoint,
} from '@nextbell/contract';
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, signInWithCustomToken, type Persistence } from 'firebase/auth';
import { FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';
import { createSerialQueue } from '../runtime/serialQueue';
import type { CloudStore } from '../sync/cloud';

const CALL_TIMEOUT_MS = 60_000;

export interface FirebaseClients {
  app: FirebaseApp;
  /** Waits for the persisted identity and for any sign-in in progress. */
  getUid(): Promise<string | null>;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Rejects with an `AppError`. */
  callFunction(endpoint: Endpoint, request: CallRequest): Promise<unknown>;
  /** Evaluates the Firestore SDK on first use. */
  loadCloud(): Promise<CloudStore>;
}

function throwAppError(error: unknown): never {
  if (!(error instanceof FunctionsError))
    throw new AppError('service-unreachable', 'Firebase request failed');
  const details = errorDetailsSchema.safeParse(error.details).data;
  if (details) throw new AppError(details.code, `Function failed with ${details.code}`, details);
  const code =
    error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'service-unreachable';
  throw new AppError(code, `Function failed with ${error.code}`);
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  if (!options.apiKey || !options.projectId) {
    throw new AppError(
      'not-configured',
      'firebase.apiKey or firebase.projectId is empty in app.json',
    );
  }
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  const enqueueAuthTask = createSerialQueue();

  return {
    app,
    getUid: () =>
      enqueueAuthTask(() => auth.authStateReady().then(() => auth.currentUser?.uid ?? null)),
    signOut: () => enqueueAuthTask(() => auth.signOut()),
    async signIn(customToken) {
      await enqueueAuthTask(() => signInWithCustomToken(auth, customToken)).catch(throwAppError);
    },
    async callFunction(endpoint, request) {
      const invokeFunction = httpsCallable(functions, endpoint, { timeout: CALL_TIMEOUT_MS });
      return (await invokeFunction(request).catch(throwAppError)).data;
    },
    loadCloud: async () => (await import('../sync/firestoreCloud')).getFirestoreCloud(app),
  };
}
