import { AppError, getErrorCode, type Call } from '@nextbell/contract';
import type { DeviceServices } from '@/device/types';
import type { RecordStore } from '../storage/RecordStore';
import { getActiveAccount, type Account } from './account';
import type { FirebaseClients } from './firebaseClients';
import { attemptSilentLogin } from './silentLogin';

/** Calls the Cloud Functions, and renews an expired session without involving the student. */
export class ApiClient {
  private renewal: Promise<void> | null = null;

  constructor(
    private readonly device: DeviceServices,
    private readonly records: RecordStore,
    private readonly loadFirebase: () => Promise<FirebaseClients>,
  ) {}

  /** Repeats the call at most once, and only if it was refused before it had any effect. */
  async call<Input, Output>(call: Call<Input, Output>, input: NoInfer<Input>): Promise<Output> {
    const account = this.requireAccount();
    try {
      return await this.callAsStudent(call, input, account);
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'session-expired' && code !== 'unauthenticated') throw error;
    }
    const isAlreadyRenewed =
      this.requireAccount(account.uid).sealedSession !== account.sealedSession;
    await (isAlreadyRenewed ? this.renewal : this.renewSession());
    return this.callAsStudent(call, input, this.requireAccount(account.uid));
  }

  /** Sends one request, with no identity check and no renewal. */
  async send<Input, Output>(
    call: Call<Input, Output>,
    input: NoInfer<Input>,
    sealedSession: string | null = null,
  ): Promise<Output> {
    await this.assertOnline();
    const firebase = await this.loadFirebase();
    try {
      return call.output.parse(
        await firebase.callFunction(call.endpoint, { name: call.name, input, sealedSession }),
      );
    } catch (error) {
      const isResponseLost = ['service-unreachable', 'unexpected'].includes(getErrorCode(error));
      if (call.isWrite && isResponseLost)
        throw new AppError('result-unknown', `${call.name} returned no usable response`);
      throw error;
    }
  }

  /** Concurrent callers share one login attempt. */
  renewSession({ isUserInitiated = false } = {}): Promise<void> {
    this.renewal ??= this.runRenewal(isUserInitiated).finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  private async runRenewal(isUserInitiated: boolean): Promise<void> {
    const { renewSessionCall } = await import('@nextbell/contract/auth');
    const { uid } = this.requireAccount();
    const grant = await attemptSilentLogin({
      records: this.records,
      secureStore: this.device.secureStore,
      account: this.requireAccount(),
      isUserInitiated,
      logIn: credentials => this.send(renewSessionCall, { credentials }),
    });
    const firebase = await this.loadFirebase();
    const hasIdentity = (await firebase.getUid()) === uid;
    this.requireAccount(uid);
    if (!hasIdentity) await firebase.signIn(grant.customToken);
  }

  private async callAsStudent<Input, Output>(
    call: Call<Input, Output>,
    input: Input,
    account: Account,
  ): Promise<Output> {
    await this.assertOnline();
    if ((await (await this.loadFirebase()).getUid()) !== account.uid) {
      throw new AppError('unauthenticated', 'The Firebase uid does not match the account');
    }
    const output = await this.send(call, input, account.sealedSession);
    // Discards a response that arrives after its student signed out.
    this.requireAccount(account.uid);
    return output;
  }

  private async assertOnline(): Promise<void> {
    if (await this.device.network.isOnline()) return;
    throw new AppError('offline', 'The device has no network connection', {
      isPasswordUnsent: true,
    });
  }

  private requireAccount(expectedUid?: string): Account {
    const account = getActiveAccount(this.records);
    if (!account || (expectedUid !== undefined && account.uid !== expectedUid)) {
      throw new AppError('unauthenticated', 'The calling student is not signed in');
    }
    return account;
  }
}
