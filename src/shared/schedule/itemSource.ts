import type { SchoolDate } from '@nextbell/contract';
import type { RecordDefinition, RecordsOf } from '../storage/record';
import type { RecordStore } from '../storage/RecordStore';
import type { Schedule } from './types';

/** One feature's contribution to a list that several features fill, e.g. highlights or reminders. */
export interface ItemSource<Item> {
  listRecords(schedule: Schedule): RecordDefinition<unknown>[];
  listItems(records: RecordStore, schedule: Schedule, today: SchoolDate): Item[];
}

/** `listItems` must be pure; it receives the values of the records that `getRecords` names. */
export function defineItemSource<Values, Item>(
  getRecords: (schedule: Schedule) => RecordsOf<Values>,
  listItems: (values: Values, schedule: Schedule, today: SchoolDate) => Item[],
): ItemSource<Item> {
  return {
    listRecords: schedule => Object.values(getRecords(schedule)),
    listItems: (records, schedule, today) =>
      listItems(records.getAll(getRecords(schedule)), schedule, today),
  };
}

export function combineItemSources<Item>(sources: ItemSource<Item>[]): ItemSource<Item> {
  return {
    listRecords: schedule => sources.flatMap(source => source.listRecords(schedule)),
    listItems: (records, schedule, today) =>
      sources.flatMap(source => source.listItems(records, schedule, today)),
  };
}
