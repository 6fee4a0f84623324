// These functions run in the page.

/** Returns every value in every IndexedDB database, AsyncStorage included. */
export async function dumpIndexedDb() {
  const awaitRequest = request =>
    new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
  const values = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await awaitRequest(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const storeValues = await awaitRequest(
        database.transaction(storeName).objectStore(storeName).getAll(),
      );
      values.push(...storeValues.map(value => ({ database: name, value })));
    }
    database.close();
  }
  return values;
}

export function trackPendingWrites() {
  window.openTransactionCount = 0;
  const { transaction: createTransaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...parameters) {
    const transaction = createTransaction.apply(this, parameters);
    // Reads count too, because an update reads its record first.
    window.openTransactionCount++;
    for (const type of ['complete', 'abort'])
      transaction.addEventListener(type, () => window.openTransactionCount--);
    return transaction;
  };
}

export async function waitForPendingWrites() {
  do await new Promise(resolve => setTimeout(resolve, 5));
  while (window.openTransactionCount > 0);
}

/** Truncates every stored value but the account, as a write that was cut off would. */
export async function corruptStudentRecords() {
  const awaitEvent = (target, type) =>
    new Promise(resolve => target.addEventListener(type, () => resolve(target.result)));
  const database = await awaitEvent(indexedDB.open('nextbell'), 'success');
  const store = database.transaction('entries', 'readwrite').objectStore('entries');
  for (const key of await awaitEvent(store.getAllKeys(), 'success')) {
    const text = await awaitEvent(store.get(key), 'success');
    if (key !== 'account') store.put(text.slice(0, text.length / 2), key);
  }
  await awaitEvent(store.transaction, 'complete');
}

/** Returns a function that ends the fault. */
export function failEveryWrite() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...parameters) {
    if (this.transaction.db.name !== 'nextbell') return put.apply(this, parameters);
    throw new DOMException('The disk is full', 'QuotaExceededError');
  };
  return () => void (IDBObjectStore.prototype.put = put);
}
