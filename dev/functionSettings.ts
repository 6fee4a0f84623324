import { schoolModules } from './school/modules';

/** The functions' settings for a mock school at `schoolUrl`. Only the values differ in production. */
export function createFunctionSettings(schoolUrl: string): Record<string, string> {
  const moduleSettings = schoolModules.flatMap(({ createSettings }) =>
    Object.entries(createSettings?.(schoolUrl) ?? {}),
  );
  return {
    SIS_URL: `${schoolUrl}/utaipei/`,
    ...Object.fromEntries(moduleSettings),
    UPSTREAM_TIMEOUT_MS: '6000',
    // Scenes move the clock, so cached feeds must not outlive a scene change.
    MAX_CACHE_TTL_MS: '1',
  };
}

export const FUNCTION_SECRETS = {
  UID_KEY: 'development-only-uid-key-0000000000000000',
  SESSION_KEY: 'development-only-session-key-000000000000',
};
