import { AppError } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Schedule } from '@/shared/schedule/types';
import type { Attachment, LeaveDraft } from '../model/draft';
import { formatHandoverText } from '../model/format';

/** The leave site's interface is unknown, so the details travel through the clipboard. */
export function HandoverPanel({
  schedule,
  draft,
}: {
  schedule: Schedule;
  draft: LeaveDraft;
}): ReactNode {
  const { t } = useTranslation();
  const { device, campusData } = useRuntime();
  const openUrl = useOpenUrl();
  const text = formatHandoverText(schedule, draft);
  const { attachment } = draft;

  async function copyAndOpenSite(): Promise<void> {
    await device.clipboard.setText(text);
    openUrl(campusData.records.leaveSiteUrl);
  }

  async function shareAttachment({ mediaId, mimeType, name }: Attachment): Promise<void> {
    const uri = await device.mediaStore.get(mediaId);
    if (!uri) throw new AppError('storage-failed', `Attachment ${mediaId} is missing`);
    await device.sharing.shareFiles([{ uri, mimeType, name: name || mediaId }]);
  }

  return (
    <Card>
      <Banner
        tone="orange"
        title={t('leave.handover.notSent')}
        message={t('leave.handover.instructions')}
      />
      <Text selectable>{text}</Text>
      {attachment && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('leave.handover.shareAttachment')}
          onPress={() => runAction(shareAttachment(attachment))}
        />
      )}
      <Button label={t('leave.handover.open')} onPress={() => runAction(copyAndOpenSite())} />
    </Card>
  );
}
