import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { defineRecord } from '@/shared/storage/record';
import { auditSettingsSchema, DEFAULT_AUDIT_SETTINGS, type AuditSettings } from '../model/settings';

export const auditSettingsRecord = defineRecord({
  key: 'auditSettings',
  version: 1,
  schema: auditSettingsSchema,
  initialValue: DEFAULT_AUDIT_SETTINGS,
});

type GetChanges = (settings: AuditSettings) => Partial<AuditSettings>;

export function useUpdateAuditSettings(): (getChanges: GetChanges) => Promise<void> {
  const { records } = useRuntime();
  return getChanges =>
    records.update(auditSettingsRecord, settings => ({ ...settings, ...getChanges(settings) }));
}
