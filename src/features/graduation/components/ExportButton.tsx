import type { ReactNode } from 'react';
import { PDF_MIME_TYPE } from '@/device/documents';
import { profileQuery } from '@/features/schedule';
import { getActiveAccount } from '@/shared/api/account';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { useOpenRequirements } from '../data/useOpenRequirements';
import type { Audit } from '../model/audit';
import { buildAuditHtml } from '../model/auditHtml';

export function ExportButton({ audit, caveats }: { audit: Audit; caveats: string[] }): ReactNode {
  const { t } = useTranslation();
  const { device, records } = useRuntime();
  const today = useToday();
  const requirements = useOpenRequirements(audit);
  const { isBusy, errorCode, submit } = useSubmission();

  async function exportPdf(): Promise<void> {
    const profile = records.get(profileQuery.record);
    const student = joinDetails(
      profile?.name,
      getActiveAccount(records)?.studentId,
      profile?.department,
    );
    const base64 = await device.pdf.renderHtml(
      buildAuditHtml({ ...audit, requirements }, { student, date: today, caveats }),
    );
    const name = `${t('graduation.pdf.title')} ${today}.pdf`;
    await device.sharing.shareFiles([{ name, mimeType: PDF_MIME_TYPE, base64 }]);
  }

  return (
    <>
      {errorCode && <Banner tone="red" title={t(`errors.${errorCode}`)} />}
      <Button
        label={t('graduation.pdf.export')}
        isBusy={isBusy}
        onPress={() => submit(exportPdf)}
      />
    </>
  );
}
