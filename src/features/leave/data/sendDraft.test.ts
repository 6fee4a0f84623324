import { describe, expect } from 'vitest';
import { loadSchedule } from '@/features/schedule';
import { shortenTimeout } from '../../../../test/support/shortenTimeout';
import { test } from '../../../../test/support/signedInTest';
import { parseTaipeiTime } from '../../../../test/support/time';
import { createDraft } from '../model/draft';
import { leaveContribution } from './contribution';
import { deleteDraft, leaveStateRecord, saveDraft } from './leaveState';
import { reloadLeaveList } from './schoolWrites';
import { sendDraft } from './sendDraft';

const TODAY = { date: '2026-10-20', periods: [3, 4] };
const TOMORROW = { date: '2026-10-21', periods: [6] };
const PENDING_REQUEST = { id: 'L0005', startDate: '2026-12-10', endDate: '2026-12-10' };

function createSickDraft(days, fields = {}) {
  return createDraft({
    startDate: days[0].date,
    endDate: days.at(-1).date,
    type: 'sick',
    reason: '發燒',
    days,
    ...fields,
  });
}

async function listSentDates({ school }) {
  const slips = await school.sendCommand('leave-slips');
  return slips.filter(slip => slip.reason === '發燒').map(slip => slip.date);
}

/** The mock refuses overlapping leave, so the number of writes is checked too. */
async function expectOneRequest(backend, writeCount = 1) {
  expect(await listSentDates(backend)).toEqual([TODAY.date]);
  expect(await backend.school.countRequests('ck001_ins')).toBe(writeCount);
}

const setWriteFaults = (backend, ...writeFaults) =>
  backend.school.sendCommand('records', { writeFaults });
const loadDrafts = async runtime => (await runtime.records.load(leaveStateRecord)).drafts;
const listPauses = async runtime =>
  leaveContribution.reminderPauses.listItems(
    runtime.records,
    await loadSchedule(runtime),
    TODAY.date,
  );

test('each day becomes one request, and the draft is deleted', async ({ backend, runtime }) => {
  await sendDraft(runtime, createSickDraft([TODAY, TOMORROW]));

  expect(await listSentDates(backend)).toEqual([TODAY.date, TOMORROW.date]);
  expect(await loadDrafts(runtime)).toEqual([]);
});

describe('exactly one request reaches the school', () => {
  test('when a draft is sent twice at once', async ({ backend, runtime }) => {
    const draft = createSickDraft([TODAY]);

    await Promise.all([sendDraft(runtime, draft), sendDraft(runtime, draft)]);

    await expectOneRequest(backend);
  });

  test.for(['hang-after-write', 'expire-after-write'])(
    'after fault %s',
    async (fault, { backend, runtime }) => {
      await setWriteFaults(backend, fault);
      shortenTimeout(backend, 'ck001_ins', 3000);

      const report = await sendDraft(runtime, createSickDraft([TODAY]));

      expect(report).toMatchObject({ errorCode: null, remainingDraft: null });
      await expectOneRequest(backend);
    },
  );

  test('when the session expires before the write and the student sends again', async ({
    backend,
    runtime,
  }) => {
    await setWriteFaults(backend, 'expire-before-write');
    const report = await sendDraft(runtime, createSickDraft([TODAY]));
    expect(report).toMatchObject({ unconfirmedDate: TODAY.date, sentDays: [] });

    await sendDraft(runtime, report.remainingDraft);

    await expectOneRequest(backend, 2);
  });

  test('when the response is lost and the student sends again after a relaunch', async ({
    backend,
    phone,
    runtime,
  }) => {
    const { callFunction } = phone.firebase;
    phone.firebase.callFunction = async (endpoint, request) => {
      const response = await callFunction(endpoint, request);
      if (request.name !== 'applyForLeave') return response;
      phone.device.network.isConnected = false;
      throw new Error('Connection lost');
    };
    await sendDraft(runtime, createSickDraft([TODAY]));
    phone.device.network.isConnected = true;
    const relaunchedRuntime = await phone.launch();
    const [draft] = await loadDrafts(relaunchedRuntime);

    const report = await sendDraft(relaunchedRuntime, draft);

    expect(report.remainingDraft).toBeNull();
    await expectOneRequest(backend);
  });
});

test('a refused day stays as a draft while later days are sent', async ({ backend, runtime }) => {
  await backend.school.sendCommand('records', { refusesSameDayLeave: true });

  const report = await sendDraft(runtime, createSickDraft([TODAY, TOMORROW]));

  expect(report).toMatchObject({
    sentDays: [TOMORROW],
    refusals: [{ date: TODAY.date, message: expect.stringContaining('紙本假單') }],
  });
  expect(await loadDrafts(runtime)).toMatchObject([{ days: [TODAY] }]);
});

describe('an edit', () => {
  const draft = createSickDraft([TOMORROW], { replaces: PENDING_REQUEST });

  test('reports the withdrawal and keeps the draft if the new request is refused', async ({
    backend,
    runtime,
  }) => {
    await setWriteFaults(backend, 'none', 'refuse');

    expect(await sendDraft(runtime, draft)).toMatchObject({
      original: 'withdrawn',
      remainingDraft: { days: [TOMORROW], replaces: null },
    });
  });

  test('applies for nothing if the withdrawal is refused', async ({ backend, runtime }) => {
    await setWriteFaults(backend, 'refuse');

    expect((await sendDraft(runtime, draft)).original).toBe('standing');
    expect(await listSentDates(backend)).toEqual([]);
  });

  test('continues if the session expires after the withdrawal', async ({ backend, runtime }) => {
    await setWriteFaults(backend, 'expire-after-write');

    expect(await sendDraft(runtime, draft)).toMatchObject({
      original: 'withdrawn',
      remainingDraft: null,
    });
  });
});

test('class reminders pause during submitted leave', async ({ runtime }) => {
  await sendDraft(runtime, createSickDraft([TOMORROW]));

  expect(await listPauses(runtime)).toMatchObject([
    { start: parseTaipeiTime('2026-10-21 13:10'), end: parseTaipeiTime('2026-10-21 14:00') },
  ]);
});

test('class reminders resume when the leave is rejected', async ({ backend, runtime }) => {
  await sendDraft(runtime, createSickDraft([TOMORROW]));
  await backend.school.sendCommand('leave-slips', { id: 'L0006', stage: 'rejected' });

  await reloadLeaveList(runtime, TOMORROW.date);

  expect(await listPauses(runtime)).toEqual([]);
});

test('deleting a draft deletes its attachment', async ({ runtime }) => {
  const { mediaStore } = runtime.device;
  const mediaId = await mediaStore.save({ base64: btoa('%PDF-'), extension: 'pdf' });
  const draft = createSickDraft([TODAY], {
    attachment: { mediaId, mimeType: 'application/pdf', name: '', byteCount: 5 },
  });
  await saveDraft(runtime, draft);

  await deleteDraft(runtime, draft.id);

  expect(mediaStore.files.size).toBe(0);
});
