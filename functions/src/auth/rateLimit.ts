import { AppError } from '@nextbell/contract';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const WINDOW_SECONDS = 600;
const limiterByUid = new RateLimiterMemory({ points: 10, duration: WINDOW_SECONDS });
// A whole campus can share one address. Successful logins are refunded and do not count.
const limiterByAddress = new RateLimiterMemory({ points: 1000, duration: WINDOW_SECONDS });

export async function consumeLoginAttempt(uid: string, callerAddress: string): Promise<void> {
  try {
    await limiterByAddress.consume(callerAddress);
    await limiterByUid.consume(uid);
  } catch {
    throw new AppError('rate-limited', `Too many failed logins in ${WINDOW_SECONDS} seconds`, {
      isPasswordUnsent: true,
    });
  }
}

export async function refundLoginAttempt(uid: string, callerAddress: string): Promise<void> {
  await Promise.all([limiterByUid.reward(uid), limiterByAddress.reward(callerAddress)]);
}

export async function resetLoginAttempts(uid: string, callerAddress: string): Promise<void> {
  await Promise.all([limiterByUid.delete(uid), limiterByAddress.reward(callerAddress)]);
}
