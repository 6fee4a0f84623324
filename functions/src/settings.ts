import { AppError } from '@nextbell/contract';

/**
 * The deployment's environment variables, documented in functions/.env.example. URLs and secrets
 * have no default, so a test login can never reach the real school.
 */
export type Settings = Readonly<Record<string, string | undefined>>;

const MIN_SECRET_LENGTH = 32;

export function requireSetting(settings: Settings, name: string): string {
  const value = settings[name]?.trim();
  if (!value) throw new AppError('not-configured', `Setting ${name} is missing`);
  return value;
}

export function requireSecret(settings: Settings, name: string): string {
  const value = requireSetting(settings, name);
  if (value.length < MIN_SECRET_LENGTH) {
    throw new AppError('not-configured', `${name} has fewer than ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
}

export function getNumericSetting(settings: Settings, name: string, defaultValue: number): number {
  const value = Number(settings[name]?.trim() || defaultValue);
  if (!(value > 0)) throw new AppError('not-configured', `${name} must be a positive number`);
  return value;
}
