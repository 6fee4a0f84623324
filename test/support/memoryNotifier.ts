/** A `Notifier` that records notifications in memory. */
export function createMemoryNotifier() {
  const notifier = {
    maxPendingCount: 64,
    permission: { status: 'granted', allowsExactTiming: true },
    pending: new Map(),
    delivered: [],
    async schedule(notification) {
      if (notification.fireAt === null) notifier.delivered.push(notification);
      else notifier.pending.set(notification.id, notification);
    },
    cancel: async id => void notifier.pending.delete(id),
    cancelAll: async () => notifier.pending.clear(),
    getPermission: async () => notifier.permission,
    requestPermission: async () => notifier.permission,
    openExactTimingSettings: async () => undefined,
    subscribeToTaps: () => () => undefined,
  };
  return notifier;
}
