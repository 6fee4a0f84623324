/** Launches `phone` with a student's records writable, for tests that need no backend. */
export async function launchWithOwner(phone) {
  const runtime = await phone.launch();
  runtime.records.setOwner('uid');
  return runtime;
}

export const ACCOUNT = {
  uid: 'uid',
  studentId: 'U1',
  sealedSession: '',
  unconfirmedLoginCount: 0,
  rejection: null,
};
