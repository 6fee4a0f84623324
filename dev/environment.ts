/** Addresses of the local development servers. Emulator ports match firebase.json. */
export const PROJECT_ID = 'demo-nextbell';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = { web: 5173, school: 5180, auth: 9099, firestore: 8080, functions: 5001 };

export const WEB_URL = `http://${LOOPBACK_HOST}:${PORTS.web}`;
export const SCHOOL_URL = `http://${LOOPBACK_HOST}:${PORTS.school}`;

/** Tuesday of week 7, so that the app has content on any real date. */
export const DEFAULT_NOW = Date.parse('2026-10-20T09:45:00+08:00');
