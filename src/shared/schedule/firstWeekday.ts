import { weekdaySchema } from '@nextbell/contract';
import { defineRecord } from '../storage/record';

/** The ISO weekday of the first column in week and month views. Week numbers ignore it. */
export const firstWeekdayRecord = defineRecord({
  key: 'firstWeekday',
  scope: 'device',
  version: 1,
  schema: weekdaySchema,
  initialValue: 1,
});
