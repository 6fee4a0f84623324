import { AppError, getErrorCode } from '@nextbell/contract';
import {
  logInToLibraryCall,
  type LibraryCall,
  type LibrarySystem,
} from '@nextbell/contract/librarySession';
import * as z from 'zod/mini';
import { getActiveAccount } from '@/shared/api/account';
import { loadCredentials, updateCredentials } from '@/shared/api/credentials';
import { runGuardedLogin } from '@/shared/api/loginGuard';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { createSerialQueue } from '@/shared/runtime/serialQueue';
import { defineRecord } from '@/shared/storage/record';

const loginStateSchema = z.object({
  /** The sealed session of each `LibrarySystem`. */
  catalog: z.nullable(z.string()),
  booking: z.nullable(z.string()),
  /** One count for both systems, because they may share one lockout. */
  unconfirmedLoginCount: z.int(),
  isPasswordRejected: z.boolean(),
});
type LoginState = z.infer<typeof loginStateSchema>;

const loginStateRecord = defineRecord({
  key: 'libraryLogin',
  version: 1,
  schema: loginStateSchema,
  initialValue: {
    catalog: null,
    booking: null,
    unconfirmedLoginCount: 0,
    isPasswordRejected: false,
  },
});

/** Makes calls in the student's library sessions. No failure here ends the SIS session. */
export class LibraryClient {
  private readonly enqueueLogin = createSerialQueue();
  private readonly enqueueWrite = createSerialQueue();
  private readonly renewals = new Map<LibrarySystem, Promise<void>>();
  private finishedWriteCount = 0;

  constructor(private readonly runtime: Runtime) {}

  /** Reads again if a write finished meanwhile, so that an older list cannot replace its result. */
  async read<Input, Output>(
    call: LibraryCall<Input, Output>,
    input: NoInfer<Input>,
  ): Promise<Output> {
    const { finishedWriteCount } = this;
    const output = await this.callInSession(call, input);
    return finishedWriteCount === this.finishedWriteCount ? output : this.read(call, input);
  }

  /** Writes run one at a time, so that a repeat finds the first one in the library's list. */
  write<Input, Output>(call: LibraryCall<Input, Output>, input: NoInfer<Input>): Promise<Output> {
    return this.enqueueWrite(async () => {
      // Checked first, so that an offline student is not asked for a password in vain.
      if (!(await this.runtime.device.network.isOnline())) {
        throw new AppError('offline', `${call.name} needs a network connection`);
      }
      return this.callInSession(call, input).finally(() => this.finishedWriteCount++);
    });
  }

  /** Logs in with a typed password, and stores it only if the library accepts it. */
  logIn(system: LibrarySystem, password: string): Promise<void> {
    return this.enqueueLogin(async () => {
      const studentId = this.requireStudentId();
      const sealedSession = await this.requestSession(system, studentId, password);
      const { secureStore } = this.runtime.device;
      await updateCredentials(secureStore, studentId, { libraryPassword: password });
      await this.saveSession(system, studentId, sealedSession);
    });
  }

  private async callInSession<Input, Output>(
    call: LibraryCall<Input, Output>,
    input: Input,
  ): Promise<Output> {
    const { api, records } = this.runtime;
    const getSession = (): string | null => records.get(loginStateRecord)[call.system];
    await records.load(loginStateRecord);
    const sealedSession = getSession();
    if (sealedSession !== null) {
      try {
        return await api.call(call, { sealedSession, input });
      } catch (error) {
        if (getErrorCode(error) !== 'library-session-expired') throw error;
      }
    }
    if (getSession() === sealedSession) await this.renewSession(call.system);
    return api.call(call, { sealedSession: getSession(), input });
  }

  /** Concurrent callers share one attempt, and the other system waits for its outcome. */
  private renewSession(system: LibrarySystem): Promise<void> {
    const renewal =
      this.renewals.get(system) ??
      this.enqueueLogin(() => this.logInSilently(system)).finally(() =>
        this.renewals.delete(system),
      );
    this.renewals.set(system, renewal);
    return renewal;
  }

  private async logInSilently(system: LibrarySystem): Promise<void> {
    const { device, records } = this.runtime;
    const studentId = this.requireStudentId();
    const { unconfirmedLoginCount, isPasswordRejected } = records.get(loginStateRecord);
    const credentials = await loadCredentials(device.secureStore);
    const password = credentials?.studentId === studentId ? credentials.libraryPassword : null;
    if (!password) {
      const code = isPasswordRejected
        ? 'library-invalid-credentials'
        : 'library-credentials-required';
      throw new AppError(code, 'The secure store has no libraryPassword');
    }

    const sealedSession = await runGuardedLogin({
      unconfirmedLoginCount,
      isUserInitiated: false,
      rejectionCodes: ['library-invalid-credentials'],
      saveLoginCount: count => this.saveState(studentId, { unconfirmedLoginCount: count }),
      logIn: () => this.requestSession(system, studentId, password),
      onRejected: async () => {
        await updateCredentials(device.secureStore, studentId, { libraryPassword: null });
        await this.saveState(studentId, { isPasswordRejected: true });
      },
    });
    await this.saveSession(system, studentId, sealedSession);
  }

  private async requestSession(
    system: LibrarySystem,
    studentId: string,
    password: string,
  ): Promise<string> {
    const input = { system, credentials: { studentId, password } };
    return (await this.runtime.api.call(logInToLibraryCall, input)).sealedSession;
  }

  private saveSession(
    system: LibrarySystem,
    studentId: string,
    sealedSession: string,
  ): Promise<void> {
    return this.saveState(studentId, {
      [system]: sealedSession,
      unconfirmedLoginCount: 0,
      isPasswordRejected: false,
    });
  }

  /** Does nothing if `studentId` has signed out meanwhile. */
  private async saveState(studentId: string, fields: Partial<LoginState>): Promise<void> {
    const { records } = this.runtime;
    if (getActiveAccount(records)?.studentId === studentId) {
      await records.patch(loginStateRecord, fields);
    }
  }

  private requireStudentId(): string {
    const account = getActiveAccount(this.runtime.records);
    if (!account) throw new AppError('unauthenticated', 'No student is signed in');
    return account.studentId;
  }
}

export const getLibraryClient = memoizeByKey((runtime: Runtime) => new LibraryClient(runtime));
