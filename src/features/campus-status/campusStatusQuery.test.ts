import { expect, test } from 'vitest';
import { mergeCampusStatus } from './campusStatusQuery';

const emptyStatus = {
  weather: {},
  closures: { isComplete: true, alerts: [] },
  notices: [],
  failedBoardIds: [],
};

test('keeps an alert that the feed no longer lists', () => {
  const cached = { ...emptyStatus, closures: { alerts: [{ id: 'alert', announcedAt: 1 }] } };

  expect(mergeCampusStatus(emptyStatus, cached).closures.alerts).toEqual(cached.closures.alerts);
});

test('keeps cached notices only for boards that failed', () => {
  const notices = [
    { id: '1', boardId: 'failed' },
    { id: '2', boardId: 'loaded' },
  ];

  expect(
    mergeCampusStatus({ ...emptyStatus, failedBoardIds: ['failed'] }, { ...emptyStatus, notices })
      .notices,
  ).toEqual([notices[0]]);
});
