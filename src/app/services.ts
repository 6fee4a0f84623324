import { reminderService } from '@/features/reminders';
import { refreshSchedule } from '@/features/schedule';
import { getActiveAccount } from '@/shared/api/account';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Service } from '@/shared/runtime/service';

/** In dependency order: later services use the data that earlier ones refresh. */
const services: Service[] = [{ refresh: refreshSchedule }, reminderService];

/** Returns a function that stops the services. */
export function startServices(runtime: Runtime): () => void {
  const stopFunctions = services.map(service => service.start?.(runtime));
  return () => {
    for (const stopService of stopFunctions) stopService?.();
  };
}

export async function refreshInBackground(runtime: Runtime): Promise<void> {
  for (const service of services) {
    if (!getActiveAccount(runtime.records)) return;
    // A failure, e.g. being offline, must not keep later services from running.
    await service.refresh?.(runtime).catch(() => undefined);
  }
}
