import { lockOnLaunch } from '@/features/lock';
import { loadSchedule } from '@/features/schedule';
import { accountRecord } from '@/shared/api/account';
import { resolveLanguage } from '@/shared/i18n/languages';
import { preferencesRecord } from '@/shared/preferences';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { applyLanguage } from './locales';

/** Loads only what the first screen needs, all from the phone. */
export async function bootstrapApp(runtime: Runtime): Promise<void> {
  const { records, device } = runtime;
  const { account } = await records.loadAll({
    account: accountRecord,
    preferences: preferencesRecord,
  });
  records.setOwner(account?.uid ?? null);

  function syncLanguage(): Promise<void> {
    const { language } = records.get(preferencesRecord);
    return applyLanguage(language ?? resolveLanguage(device.system.getLanguageTags()));
  }
  records.subscribeTo(preferencesRecord, () => void syncLanguage());

  await Promise.all([syncLanguage(), lockOnLaunch(runtime), account && loadSchedule(runtime)]);
}
