import { AppError } from '@nextbell/contract';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const WINDOW_SECONDS = 600;
const limiterByAccount = new RateLimiterMemory({ points: 10, duration: WINDOW_SECONDS });
// A whole campus can share one address. Successful logins are refunded and do not count.
const limiterByAddress = new RateLimiterMemory({ points: 1000, duration: WINDOW_SECONDS });

async function consumeLoginAttempt(accountKey: string, callerAddress: string): Promise<void> {
  try {
    await limiterByAddress.consume(callerAddress);
    await limiterByAccount.consume(accountKey);
  } catch {
    throw new AppError('rate-limited', `Too many failed logins in ${WINDOW_SECONDS} seconds`, {
      isPasswordUnsent: true,
    });
  }
}

/** Runs `logIn` unless `accountKey` or `callerAddress` has too many recent failures. */
export async function runRateLimitedLogin<Session>(
  accountKey: string,
  callerAddress: string,
  logIn: () => Promise<Session>,
): Promise<Session> {
  await consumeLoginAttempt(accountKey, callerAddress);
  try {
    const session = await logIn();
    await Promise.all([
      limiterByAccount.delete(accountKey),
      limiterByAddress.reward(callerAddress),
    ]);
    return session;
  } catch (error) {
    // Retrying during an outage must not lock students out once the school is back.
    if (error instanceof AppError && error.isPasswordUnsent) {
      await Promise.all([
        limiterByAccount.reward(accountKey),
        limiterByAddress.reward(callerAddress),
      ]);
    }
    throw error;
  }
}
