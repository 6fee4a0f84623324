import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/environment';

export const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;

export async function clearFirestore() {
  const url = `${FIRESTORE_URL}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing the Firestore emulator returned ${response.status}`);
}
