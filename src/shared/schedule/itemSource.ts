import type { SchoolDate } from '@nextbell/contract';
import i18next from 'i18next';
import { shallow } from 'zustand/shallow';
import type { RecordDefinition, RecordsOf } from '../storage/record';
import type { RecordStore } from '../storage/RecordStore';
import type { Schedule } from './types';

/** One feature's contribution to a list that several features fill, e.g. highlights or reminders. */
export interface ItemSource<Item> {
  listRecords(schedule: Schedule): RecordDefinition<unknown>[];
  listItems(records: RecordStore, schedule: Schedule, today: SchoolDate): readonly Item[];
}

/** `listItems` receives the values of the records that `getRecords` names. It is memoized. */
export function defineItemSource<Values, Item>(
  getRecords: (schedule: Schedule) => RecordsOf<Values>,
  listItems: (values: Values, schedule: Schedule, today: SchoolDate) => Item[],
): ItemSource<Item> {
  let cache: { values: Values; context: unknown[]; items: Item[] } | undefined;
  return {
    listRecords: schedule => Object.values(getRecords(schedule)),
    listItems(records, schedule, today) {
      const values = records.getAll(getRecords(schedule));
      const context = [schedule, today, i18next.language];
      if (!cache || !shallow(cache.values, values) || !shallow(cache.context, context)) {
        cache = { values, context, items: listItems(values, schedule, today) };
      }
      return cache.items;
    },
  };
}

export function combineItemSources<Item>(sources: ItemSource<Item>[]): ItemSource<Item> {
  return {
    listRecords: schedule => sources.flatMap(source => source.listRecords(schedule)),
    listItems: (records, schedule, today) =>
      sources.flatMap(source => source.listItems(records, schedule, today)),
  };
}
