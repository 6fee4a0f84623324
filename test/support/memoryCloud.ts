const isOlder = (document, stored) =>
  document.updatedAt < stored.updatedAt ||
  (document.updatedAt === stored.updatedAt && document.deviceId < stored.deviceId);

/** A `CloudCollection` with the rules' revision check. Assign `isAllowed` to refuse other writes. */
export function createMemoryCollection() {
  const documents = new Map();
  const listeners = new Set();

  function writeDocument(id, document) {
    const stored = documents.get(id);
    if (document && (!collection.isAllowed(document) || (stored && isOlder(document, stored))))
      return 'refused';
    if (document) documents.set(id, JSON.parse(JSON.stringify(document)));
    else documents.delete(id);
    const changes = { documents: new Map([[id, documents.get(id) ?? null]]), isComplete: false };
    if (stored || document) for (const listener of listeners) listener.onChanges(changes);
    return 'written';
  }

  const collection = {
    documents,
    isAllowed: () => true,
    subscribe(listener) {
      listeners.add(listener);
      listener.onChanges({ documents: new Map(documents), isComplete: true });
      return () => listeners.delete(listener);
    },
    get: async id => documents.get(id) ?? null,
    set: async (id, document) => writeDocument(id, document),
    async compareAndSet(id, expectedRevision, document) {
      const stored = documents.get(id);
      const isExpected =
        stored?.updatedAt === expectedRevision?.updatedAt &&
        stored?.deviceId === expectedRevision?.deviceId;
      return isExpected ? writeDocument(id, document) : 'refused';
    },
    deleteAll: async () => [...documents.keys()].forEach(id => writeDocument(id, null)),
  };
  return collection;
}

/** A `CloudStore` in memory. Share one between test phones to sync them. */
export function createMemoryCloud() {
  const collectionByPath = {};
  return {
    getCollection: (uid, name) => (collectionByPath[`${uid}/${name}`] ??= createMemoryCollection()),
    setOnline: async () => undefined,
  };
}
