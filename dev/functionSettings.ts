/** The functions' settings for a mock school at `schoolUrl`. Only the values differ in production. */
export function createFunctionSettings(schoolUrl: string): Record<string, string> {
  return {
    SIS_URL: `${schoolUrl}/utaipei/`,
    UPSTREAM_TIMEOUT_MS: '4000',
    // Scenes move the clock, so cached feeds must not outlive a scene change.
    MAX_CACHE_TTL_MS: '1',
  };
}

export const FUNCTION_SECRETS = {
  UID_KEY: 'development-only-uid-key-0000000000000000',
  SESSION_KEY: 'development-only-session-key-000000000000',
};
