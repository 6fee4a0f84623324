import { campusData } from '@nextbell/contract/campus/data';
import { expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { parseTaipeiTime } from '../../../../test/support/time';
import { listArrivalAlerts } from './arrivalAlerts';
import { listAccountItems } from './datedItems';
import { planAccountReminders } from './reminders';

await applyLanguage('en');

const TODAY = '2026-10-20';
const HOLIDAY = '2026-10-26';
const calendar = { campusData, homeCampusId: 'A', closures: [], notices: [] };
const createLoanAccount = (...dueDates) => ({
  loans: dueDates.map(dueDate => ({ title: 'Book', location: '博愛館', dueDate })),
  holds: [],
});
const createHoldAccount = collectByDate => ({
  loans: [],
  holds: [{ id: 'h', title: 'Book', location: '天母館', state: 'ready', collectByDate }],
});

test('loans due on one day share their reminders', () => {
  const reminders = planAccountReminders(
    createLoanAccount('2026-10-30', '2026-10-30'),
    calendar,
    TODAY,
  );

  expect(reminders.map(({ title, fireAt }) => [title, fireAt])).toEqual([
    ['2 library books are due Fri 30 Oct', parseTaipeiTime('2026-10-27 09:00')],
    ['2 library books are due Fri 30 Oct', parseTaipeiTime('2026-10-30 09:00')],
    ['2 library books are overdue', parseTaipeiTime('2026-10-31 09:00')],
  ]);
});

test('a loan due on a holiday becomes a warning', () => {
  expect(listAccountItems(createLoanAccount(HOLIDAY), calendar, TODAY)).toMatchObject([
    { title: 'Library closed on Monday', source: '1 loan is due that day' },
  ]);
});

test('the last reminder for a holiday comes on the last open day', () => {
  const [, lastReminder] = planAccountReminders(createLoanAccount(HOLIDAY), calendar, TODAY);

  expect(lastReminder.fireAt).toBe(parseTaipeiTime('2026-10-24 09:00'));
});

test('an overdue loan stays a current item', () => {
  const [item] = listAccountItems(createLoanAccount('2026-10-01'), calendar, TODAY);

  expect(item.interval.end).toBe(parseTaipeiTime('2026-10-21 00:00'));
});

test('a ready hold keeps one reminder id from day to day', () => {
  const getReminderId = today =>
    planAccountReminders(createHoldAccount(HOLIDAY), calendar, today)[0].id;

  expect(getReminderId('2026-10-21')).toBe(getReminderId(TODAY));
});

test('a hold past its last day has no reminder', () => {
  expect(planAccountReminders(createHoldAccount('2026-10-19'), calendar, TODAY)).toEqual([]);
});

test.each([
  ['a loan due soon', createLoanAccount('2026-10-22'), [['libraryArrival/A', 'Return: Book']]],
  ['a ready hold', createHoldAccount(HOLIDAY), [['libraryArrival/B', 'Collect: Book']]],
  ['a loan due next month', createLoanAccount('2026-11-20'), []],
])('arrival alerts for %s', (_, account, expected) => {
  expect(listArrivalAlerts(campusData, account, TODAY).map(({ id, body }) => [id, body])).toEqual(
    expected,
  );
});
