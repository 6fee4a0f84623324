import { campusStatusQuery } from '@/features/campus-status';
import { featureServices } from '@/features/contributions';
import { reminderService } from '@/features/reminders';
import { getActiveAccount } from '@/shared/api/account';
import { refreshQuery } from '@/shared/api/queryClient';
import type { Runtime } from '@/shared/runtime/createRuntime';

/** Returns a function that stops the services. */
export function startServices(runtime: Runtime): () => void {
  const stopFunctions = [...featureServices, reminderService].map(service =>
    service.start?.(runtime),
  );
  return () => {
    for (const stopService of stopFunctions) stopService?.();
  };
}

export async function refreshInBackground(runtime: Runtime): Promise<void> {
  if (!getActiveAccount(runtime.records)) return;
  const refreshReminders = async (): Promise<void> => reminderService.refresh?.(runtime);
  // A failure, e.g. being offline, must not keep reminders from being topped up.
  await Promise.allSettled([
    // The system can end the refresh early, so a closure alert does not wait for the services.
    refreshQuery(runtime, campusStatusQuery).then(refreshReminders),
    ...featureServices.flatMap(service => service.refresh?.(runtime) ?? []),
  ]);
  await refreshReminders();
}
