import { defineItemSource, type ItemSource } from '@/shared/schedule/itemSource';
import { listSavedItems, savedItemCollection } from '@/shared/sync';
import { listPhases, type Phase } from '../model/phases';
import { announcedPhasesQuery, ownPhaseKind } from './queries';

/** A source of the items that `listItems` derives from each known phase. */
export function createPhaseSource<Item>(listItems: (phase: Phase) => Item[]): ItemSource<Item> {
  return defineItemSource(
    () => ({
      savedItems: savedItemCollection.record,
      announcedPhases: announcedPhasesQuery.record,
    }),
    ({ savedItems, announcedPhases }, { campusData }) =>
      listPhases(
        listSavedItems(savedItems, ownPhaseKind),
        announcedPhases ?? [],
        campusData.calendar,
      ).flatMap(listItems),
  );
}
