import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../runtime/RuntimeContext';
import type { RecordDefinition, RecordEntry, RecordsOf } from './record';
import type { RecordStore } from './RecordStore';

/** Re-renders when the result of `select` changes identity. */
export function useRecordSelector<Value>(select: (records: RecordStore) => Value): Value {
  const { records } = useRuntime();
  return useSyncExternalStore(records.subscribe, () => select(records));
}

function useLoadRecords(definitions: RecordDefinition<unknown>[]): void {
  const { records } = useRuntime();
  // No dependency array: definitions are often created per render, and the check is a map lookup.
  useEffect(() => {
    for (const definition of definitions) {
      if (!records.getEntry(definition)) void records.load(definition);
    }
  });
}

/** Undefined until the record is loaded. */
export function useRecordEntry<Value>(
  definition: RecordDefinition<Value>,
): RecordEntry<Value> | undefined {
  useLoadRecords([definition]);
  return useRecordSelector(records => records.getEntry(definition));
}

/** `initialValue` until the record is loaded. */
export function useRecord<Value>(definition: RecordDefinition<Value>): Value {
  const entry = useRecordEntry(definition);
  return entry ? entry.value : definition.initialValue;
}

/** The result keeps its identity until one of the values changes. */
export function useRecords<Values>(definitions: RecordsOf<Values>): Values {
  useLoadRecords(Object.values<RecordDefinition<unknown>>(definitions));
  return useRecordSelector(useShallow(records => records.getAll(definitions)));
}
