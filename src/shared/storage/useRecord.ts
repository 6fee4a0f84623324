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

/** Undefined until the record is loaded. */
export function useRecordEntry<Value>(
  definition: RecordDefinition<Value>,
): RecordEntry<Value> | undefined {
  const { records } = useRuntime();
  const entry = useRecordSelector(() => records.getEntry(definition));
  useEffect(() => {
    if (!entry) void records.load(definition);
  });
  return entry;
}

/** `initialValue` until the record is loaded. */
export function useRecord<Value>(definition: RecordDefinition<Value>): Value {
  const entry = useRecordEntry(definition);
  return entry ? entry.value : definition.initialValue;
}

/** The result keeps its identity until one of the values changes. */
export function useRecords<Values>(definitions: RecordsOf<Values>): Values {
  const { records } = useRuntime();
  // No dependency array: `definitions` is often created per render.
  useEffect(() => {
    if (!records.areAllLoaded(definitions)) void records.loadAll(definitions);
  });
  return useRecordSelector(useShallow(() => records.getAll(definitions)));
}
