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
