import { toSchoolDate } from '@nextbell/contract';
import { signInCall, type Credentials } from '@nextbell/contract/auth';
import { getTimetableQuery, loadSchedule, profileQuery } from '@/features/schedule';
import { accountRecord } from '@/shared/api/account';
import { loadCredentials, saveCredentials } from '@/shared/api/credentials';
import { dismissToast } from '@/shared/design-system/toast';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { getCurrentTermId } from '@/shared/schedule/calendar';

/** Clears everything that the app keeps outside its record store. */
async function clearDeviceData({ device }: Runtime): Promise<void> {
  await Promise.all([
    device.secureStore.clear(),
    device.notifier.cancelAll(),
    device.mediaStore.clear(),
    device.location.arrivalAlerts.replaceAll([]),
    device.extensions.clear(),
  ]);
}

/** The iOS keychain outlives an uninstall, and the app can be terminated during a sign-out. */
export async function clearOrphanedData(runtime: Runtime): Promise<void> {
  if (runtime.records.getEntry(accountRecord)?.status === 'absent') await clearDeviceData(runtime);
}

/** Stores nothing unless the school accepts the credentials. */
export async function signIn(
  runtime: Runtime,
  credentials: Credentials,
  libraryPassword: string,
): Promise<void> {
  const { api, campusData, device, records } = runtime;
  const termId = getCurrentTermId(campusData, toSchoolDate(device.clock.getNow()));
  const { uid, customToken, sealedSession, profile, timetable } = await api.send(signInCall, {
    credentials,
    termId,
  });

  // Today does not wait for Firebase. If this fails, the next call renews the identity.
  (await runtime.loadFirebase()).signIn(customToken).catch(() => undefined);

  const hadOtherStudent = await records.removeOtherOwners(uid);
  if (hadOtherStudent) await clearDeviceData(runtime);
  const previous = await loadCredentials(device.secureStore).catch(() => null);
  const previousLibraryPassword =
    previous?.studentId === credentials.studentId ? previous.libraryPassword : null;
  await saveCredentials(device.secureStore, {
    ...credentials,
    libraryPassword: libraryPassword || previousLibraryPassword,
  });

  records.setOwner(uid);
  if (profile) void records.cache(profileQuery.record, profile);
  const timetableRecord = getTimetableQuery(termId).record;
  // An empty response must not replace a returning student's cached courses.
  if (timetable && (timetable.courses.length > 0 || !(await records.load(timetableRecord)))) {
    void records.cache(timetableRecord, timetable);
  }
  await loadSchedule(runtime);
  await records.update(accountRecord, () => ({
    uid,
    studentId: credentials.studentId,
    sealedSession,
    unconfirmedLoginCount: 0,
    rejection: null,
  }));
}

export async function signOut(runtime: Runtime): Promise<void> {
  await runtime.records.clear();
  dismissToast();
  await Promise.all([
    clearDeviceData(runtime),
    runtime.loadFirebase().then(firebase => firebase.signOut()),
  ]);
}
