import { createMemoryCloud } from './memoryCloud';

/** `FirebaseClients` that pass each call, with the signed-in uid, to `dispatch`. */
export function createMemoryFirebase(dispatch, cloud = createMemoryCloud()) {
  let uid = null;
  return {
    getUid: async () => uid,
    signIn: async customToken => void (uid = customToken.replace('token:', '')),
    signOut: async () => void (uid = null),
    callFunction: (endpoint, request) => dispatch(endpoint, request, uid),
    loadCloud: async () => cloud,
  };
}
