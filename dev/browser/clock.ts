import type { Clock } from '@/device/types';
import { DEFAULT_NOW, SCHOOL_URL } from '../environment';
import { createSchoolControl } from '../school/control';
import { getScene, setScene } from './scene';

function resolveClockOffset(): number {
  // An unescaped + in the UTC offset is decoded as a space.
  const requestedNow = Date.parse(
    new URLSearchParams(window.location.search).get('now')?.replace(/ (?=\d\d:\d\d$)/, '+') ?? '',
  );
  if (Number.isFinite(requestedNow)) return requestedNow - Date.now();
  return Number(getScene('clockOffsetMs') ?? DEFAULT_NOW - Date.now());
}

const clockOffsetMs = resolveClockOffset();
setScene('clockOffsetMs', String(clockOffsetMs));

export const clock: Clock = { getNow: () => Date.now() + clockOffsetMs };

/** Makes the mock school's live feeds follow this clock. */
export async function syncSchoolClock(): Promise<void> {
  // Fails while the browser is offline, when the school is not used either.
  await createSchoolControl(SCHOOL_URL)
    .configure({ clockOffsetMs })
    .catch(() => undefined);
}
