import { getProfileCall } from '@nextbell/contract';
import { getTimetableCall } from '@nextbell/contract/timetable';
import { expect } from 'vitest';
import { test } from '../../test/support/backendTest';
import { edgeCaseLogin, freshmanLogin, thirdYearLogin } from '../../test/support/logins';

test.for([getProfileCall, getTimetableCall])(
  '200 concurrent $name calls each return the caller’s data',
  { timeout: 180_000 },
  async (call, { backend }) => {
    backend.settings.MAX_CACHE_TTL_MS = undefined;
    const sendCall = identity => backend.call(call, { termId: '115-1' }, identity);
    const students = [];
    for (const login of [thirdYearLogin, freshmanLogin, edgeCaseLogin]) {
      const identity = await backend.signIn(login);
      students.push({ identity, expected: await sendCall(identity) });
    }
    expect(new Set(students.map(({ expected }) => JSON.stringify(expected))).size).toBe(3);
    const callers = Array.from({ length: 200 }, (_, index) => students[index % students.length]);

    const results = await Promise.all(callers.map(({ identity }) => sendCall(identity)));

    // The optional roll can time out under this load.
    expect(results).toEqual(
      callers.map(({ expected }) => expect.toBeOneOf([expected, { ...expected, roll: null }])),
    );
  },
);
