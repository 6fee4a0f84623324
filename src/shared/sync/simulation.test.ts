import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createNote, createTask } from '../../../test/support/syncedItems';
import { simulateHistory } from '../../../test/support/syncSimulation';
import { noteCollection, taskCollection } from './collections';

const HISTORY_COUNT = 1000;

const isLater = (first, second) =>
  (first.updatedAt - second.updatedAt || first.deviceId.localeCompare(second.deviceId)) > 0;

/** The indexes of the histories for which `isCorrect` is false. */
const listFailures = (histories, isCorrect) =>
  histories.flatMap((history, index) => (isCorrect(history) ? [] : [index]));

describe.each([
  ['tasks', taskCollection, (id, title) => createTask(id, { title })],
  ['notes', noteCollection, (id, body) => createNote(id, { body })],
])('%s on three devices, over 1,000 random histories', (_name, collection, createItem) => {
  const histories = [];

  beforeAll(async () => {
    for (const stream of fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), HISTORY_COUNT)) {
      const randomInt = limit => stream.next().value % limit;
      histories.push(await simulateHistory({ collection, createItem, randomInt }));
    }
  });

  test('every device ends equal to the server', () => {
    for (const { deviceReplicas, serverDocuments } of histories) {
      for (const replicas of deviceReplicas) {
        const documents = [...replicas].map(([id, { item, revision }]) => [
          id,
          { ...item, ...revision },
        ]);
        expect(new Map(documents)).toEqual(serverDocuments);
      }
    }
  });

  test('a saved edit is lost only to a later change', () => {
    const failures = listFailures(histories, ({ changes, serverDocuments }) =>
      changes
        .filter(change => change.item)
        .every(({ id, revision }) => {
          const stored = serverDocuments.get(id);
          const isKept = stored && !isLater(revision, stored);
          return (
            isKept || changes.some(other => other.id === id && isLater(other.revision, revision))
          );
        }),
    );

    expect(failures).toEqual([]);
  });

  test('a deleted item does not return from a device with nothing to send', () => {
    expect(listFailures(histories, ({ resurrections }) => resurrections.length === 0)).toEqual([]);
  });

  test('most histories include a deletion', () => {
    const withDeletion = histories.filter(({ changes }) => changes.some(change => !change.item));

    expect(withDeletion.length).toBeGreaterThan(HISTORY_COUNT / 2);
  });
});
