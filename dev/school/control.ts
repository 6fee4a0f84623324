import type { SchoolConfig } from './state';

/** A client of the mock school's `/control/` endpoints. */
export interface SchoolControl {
  sendCommand(name: string, body?: object): Promise<unknown>;
  configure(config: Partial<SchoolConfig>): Promise<unknown>;
  reset(): Promise<unknown>;
  expireSessions(): Promise<unknown>;
  /** Counts the requests since the last reset whose path contains `pathPart`. */
  countRequests(pathPart: string): Promise<number>;
}

export function createSchoolControl(schoolUrl: string): SchoolControl {
  async function sendCommand(name: string, body: object = {}): Promise<unknown> {
    const init = { method: 'POST', body: JSON.stringify(body) };
    const response = await fetch(`${schoolUrl}/control/${name}`, init);
    if (!response.ok) throw new Error(`Control command ${name} returned HTTP ${response.status}`);
    return response.json();
  }

  return {
    sendCommand,
    configure: config => sendCommand('config', config),
    reset: () => sendCommand('reset'),
    expireSessions: () => sendCommand('expire-sessions'),
    async countRequests(pathPart) {
      const response = await fetch(`${schoolUrl}/control/requests`);
      const paths = (await response.json()) as string[];
      return paths.filter(path => path.includes(pathPart)).length;
    },
  };
}
