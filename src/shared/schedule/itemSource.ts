import type { SchoolDate } from '@nextbell/contract';
import i18next from 'i18next';
import memoizeOne from 'memoize-one';
import { memoizeShallow } from '../runtime/memoizeShallow';
import type { RecordDefinition, RecordsOf } from '../storage/record';
import type { RecordStore } from '../storage/RecordStore';
import type { Schedule } from './types';

/** One feature's contribution to a list that several features fill, e.g. highlights or reminders. */
export interface ItemSource<Item> {
  listRecords(schedule: Schedule): RecordDefinition<unknown>[];
  listItems(records: RecordStore, schedule: Schedule, today: SchoolDate): readonly Item[];
}

interface ItemContext {
  schedule: Schedule;
  today: SchoolDate;
  language: string;
}

/** `listItems` receives the values of the records that `getRecords` names. It is memoized. */
export function defineItemSource<Values, Item>(
  getRecords: (schedule: Schedule) => RecordsOf<Values>,
  listItems: (values: Values, schedule: Schedule, today: SchoolDate) => Item[],
): ItemSource<Item> {
  const getDefinitions = memoizeOne(getRecords);
  const getItems = memoizeShallow((values: Values, context: ItemContext) =>
    listItems(values, context.schedule, context.today),
  );
  return {
    listRecords: schedule => Object.values(getDefinitions(schedule)),
    listItems: (records, schedule, today) =>
      getItems(records.getAll(getDefinitions(schedule)), {
        schedule,
        today,
        language: i18next.language,
      }),
  };
}

/** Its list keeps its identity until the list of one of `sources` changes. */
export function combineItemSources<Item>(sources: ItemSource<Item>[]): ItemSource<Item> {
  const joinLists = memoizeShallow((lists: (readonly Item[])[]) => lists.flat());
  return {
    listRecords: memoizeOne((schedule: Schedule) =>
      sources.flatMap(source => source.listRecords(schedule)),
    ),
    listItems: (records, schedule, today) =>
      joinLists(sources.map(source => source.listItems(records, schedule, today))),
  };
}
