import { AppError } from '@nextbell/contract';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { mapValues } from 'es-toolkit/object';
import type { Clock, Unsubscribe } from '@/device/types';
import { createSerialQueue } from '../runtime/serialQueue';
import { prepareMapWrite, readMap } from './mapRecord';
import {
  decodeRecord,
  encodeRecord,
  type RecordDefinition,
  type RecordEntry,
  type RecordsOf,
} from './record';

const STUDENT_KEY_PREFIX = 'student/';

interface Snapshot<Values> {
  values: Values;
  isLoaded: boolean;
}

/** A validated, observable in-memory view of AsyncStorage, with one key per record. */
export class RecordStore {
  private ownerUid: string | null = null;
  private readonly entries = new Map<string, RecordEntry<unknown>>();
  /** By `definitions` object. Replaced whenever an entry or the owner changes. */
  private snapshots = new WeakMap<object, Snapshot<unknown>>();
  private readonly pendingReads = new Map<string, Promise<void>>();
  private readonly listeners = new Set<() => void>();
  private readonly enqueueWrite = createSerialQueue();

  constructor(
    private readonly storage: AsyncStorage,
    private readonly clock: Clock,
  ) {}

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  subscribeTo<Value>(definition: RecordDefinition<Value>, listener: () => void): Unsubscribe {
    let previousValue = this.get(definition);
    return this.subscribe(() => {
      if (this.get(definition) === previousValue) return;
      previousValue = this.get(definition);
      listener();
    });
  }

  /** Selects whose records are read and written. */
  setOwner(uid: string | null): void {
    this.ownerUid = uid;
    this.snapshots = new WeakMap();
  }

  /** Undefined until the record is loaded. */
  getEntry<Value>(definition: RecordDefinition<Value>): RecordEntry<Value> | undefined {
    return this.entries.get(this.getStorageKey(definition)) as RecordEntry<Value> | undefined;
  }

  get<Value>(definition: RecordDefinition<Value>): Value {
    const entry = this.getEntry(definition);
    return entry ? entry.value : definition.initialValue;
  }

  /** Returns an array for an array of definitions, and an object for an object. */
  getAll<Values>(definitions: RecordsOf<Values>): Values {
    return this.getSnapshot(definitions).values;
  }

  areAllLoaded<Values>(definitions: RecordsOf<Values>): boolean {
    return this.getSnapshot(definitions).isLoaded;
  }

  async load<Value>(definition: RecordDefinition<Value>): Promise<Value> {
    const key = this.getStorageKey(definition);
    if (!this.hasReadableEntry(key)) {
      const read = this.pendingReads.get(key) ?? this.readEntry(definition, key);
      this.pendingReads.set(key, read);
      await read;
    }
    return this.get(definition);
  }

  async loadAll<Values>(definitions: RecordsOf<Values>): Promise<Values> {
    await Promise.all(
      Object.values<RecordDefinition<unknown>>(definitions).map(definition =>
        this.load(definition),
      ),
    );
    return this.getAll(definitions);
  }

  /** For the student's own data: the change becomes visible only after it is on disk. */
  update<Value>(
    definition: RecordDefinition<Value>,
    getNextValue: (value: Value) => NoInfer<Value>,
  ): Promise<void> {
    const key = this.getStorageKey(definition);
    return this.enqueueWrite(async () => {
      const currentValue = await this.load(definition);
      const status = this.getEntry(definition)?.status;
      if (!this.isWritable(definition, key) || status === 'unreadable') {
        throw new AppError('storage-failed', `Record ${definition.key} is not writable`);
      }
      const entry = this.createEntry(getNextValue(currentValue));
      if (definition.memberSchema && entry.value === currentValue) return;
      const writeEntry = this.prepareWrite(definition, key, entry);
      try {
        if (status === 'invalid') await this.backUpInvalidText(key);
        await writeEntry();
      } catch {
        throw new AppError('storage-failed', `Writing record ${definition.key} failed`);
      }
      this.setEntry(key, entry);
    });
  }

  /** Shallowly merges `fields` into an object record. */
  patch<Value extends object>(
    definition: RecordDefinition<Value>,
    fields: NoInfer<Partial<Value>>,
  ): Promise<void> {
    return this.update(definition, value => ({ ...value, ...fields }));
  }

  /** For server data: visible at once, and still shown if the disk is full. */
  async cache<Value>(definition: RecordDefinition<Value>, value: NoInfer<Value>): Promise<void> {
    const key = this.getStorageKey(definition);
    if (!this.isWritable(definition, key)) return;
    const entry = this.createEntry(value);
    this.setEntry(key, entry);
    await this.enqueueWrite(async () => {
      if (this.isWritable(definition, key))
        await this.storage.setItem(key, encodeRecord(definition, entry));
    }).catch(() => undefined);
  }

  /** Returns whether another student had any records. */
  removeOtherOwners(uid: string): Promise<boolean> {
    return this.enqueueWrite(async () => {
      const keys = (await this.storage.getAllKeys()).filter(
        key =>
          key.startsWith(STUDENT_KEY_PREFIX) && !key.startsWith(`${STUDENT_KEY_PREFIX}${uid}/`),
      );
      await this.storage.removeMany(keys);
      for (const key of keys) this.entries.delete(key);
      this.snapshots = new WeakMap();
      return keys.length > 0;
    });
  }

  clear(): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.storage.clear();
      this.setOwner(null);
      await Promise.all(this.pendingReads.values());
      this.entries.clear();
      this.notifyListeners();
    });
  }

  private getSnapshot<Values>(definitions: RecordsOf<Values>): Snapshot<Values> {
    const snapshot = this.snapshots.get(definitions) ?? this.createSnapshot(definitions);
    this.snapshots.set(definitions, snapshot);
    return snapshot as Snapshot<Values>;
  }

  private createSnapshot(
    definitions: Record<string, RecordDefinition<unknown>>,
  ): Snapshot<unknown> {
    let isLoaded = true;
    const readValue = (definition: RecordDefinition<unknown>): unknown => {
      const entry = this.getEntry(definition);
      isLoaded &&= entry !== undefined;
      return entry ? entry.value : definition.initialValue;
    };
    const values = Array.isArray(definitions)
      ? definitions.map(readValue)
      : mapValues(definitions, readValue);
    return { values, isLoaded };
  }

  private getStorageKey({ key, scope }: RecordDefinition<unknown>): string {
    return scope === 'device' ? key : `${STUDENT_KEY_PREFIX}${this.ownerUid ?? ''}/${key}`;
  }

  /** False if the student signed out after the write to `key` was requested. */
  private isWritable(definition: RecordDefinition<unknown>, key: string): boolean {
    return (
      definition.scope === 'device' ||
      (this.ownerUid !== null && key === this.getStorageKey(definition))
    );
  }

  private hasReadableEntry(key: string): boolean {
    return (this.entries.get(key)?.status ?? 'unreadable') !== 'unreadable';
  }

  /** Throws if the value fails its schema, because the next launch would reject it. */
  private prepareWrite(
    definition: RecordDefinition<unknown>,
    key: string,
    entry: RecordEntry<unknown>,
  ): () => Promise<void> {
    const { version, schema, memberSchema } = definition;
    if (memberSchema) {
      return prepareMapWrite(
        { storage: this.storage, key, version, memberSchema },
        this.get(definition) as Map<string, unknown>,
        entry.value as Map<string, unknown>,
        entry.savedAt,
      );
    }
    schema.parse(entry.value);
    return () => this.storage.setItem(key, encodeRecord(definition, entry));
  }

  private async readEntry(definition: RecordDefinition<unknown>, key: string): Promise<void> {
    const { version, memberSchema } = definition;
    const read = memberSchema
      ? readMap({ storage: this.storage, key, version, memberSchema })
      : this.storage.getItem(key).then(text => decodeRecord(definition, text));
    const entry = await read.catch((): RecordEntry<unknown> => ({
      value: definition.initialValue,
      savedAt: null,
      status: 'unreadable',
    }));
    this.pendingReads.delete(key);
    // `cache` may have stored a newer value during the read.
    if (!this.hasReadableEntry(key)) this.setEntry(key, entry);
  }

  private async backUpInvalidText(key: string): Promise<void> {
    await this.storage.setItem(`${key}.invalid`, (await this.storage.getItem(key)) ?? '');
  }

  private createEntry<Value>(value: Value): RecordEntry<Value> {
    return { value, savedAt: this.clock.getNow(), status: 'valid' };
  }

  private setEntry(key: string, entry: RecordEntry<unknown>): void {
    this.entries.set(key, entry);
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.snapshots = new WeakMap();
    for (const listener of this.listeners) listener();
  }
}
