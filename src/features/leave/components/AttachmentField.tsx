import { useState, type ReactNode } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { Footnote } from '@/shared/design-system/Footnote';
import { IconButton } from '@/shared/design-system/IconButton';
import { Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction } from '@/shared/design-system/toast';
import { formatFileSize } from '@/shared/fileSize';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import {
  ATTACHMENT_SOURCES,
  chooseAttachment,
  type AttachmentFailure,
  type AttachmentSource,
} from '../data/attachments';
import type { Attachment } from '../model/draft';

const ICON_BY_SOURCE = {
  camera: 'camera-outline',
  photo: 'image-outline',
  pdf: 'document-outline',
} as const;

interface AttachmentFieldProps {
  attachment: Attachment | null;
  onChange: (attachment: Attachment | null) => void;
}

export function AttachmentField({ attachment, onChange }: AttachmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { errorCode, submit } = useSubmission();
  const [failure, setFailure] = useState<AttachmentFailure | null>(null);

  async function attachFile(source: AttachmentSource): Promise<void> {
    setFailure(null);
    const result = await chooseAttachment(device, source);
    if (typeof result !== 'string') onChange(result);
    else if (result !== 'cancelled') setFailure(result);
  }

  if (attachment) {
    const source = attachment.mimeType === 'image/jpeg' ? 'photo' : 'pdf';
    return (
      <RowGroup>
        <ListRow
          icon={ICON_BY_SOURCE[source]}
          tone="blue"
          title={attachment.name || t(`leave.attachment.${source}`)}
          subtitle={formatFileSize(attachment.byteCount)}
          accessory={
            <IconButton
              icon="close"
              label={t('leave.attachment.remove')}
              onPress={() => onChange(null)}
            />
          }
        />
      </RowGroup>
    );
  }

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => runAction(device.system.openAppSettings()),
  };
  return (
    <>
      <Row wraps>
        {ATTACHMENT_SOURCES.map(source => (
          <Chip
            key={source}
            icon={ICON_BY_SOURCE[source]}
            label={t(`leave.attachment.${source}`)}
            onPress={() => submit(() => attachFile(source))}
          />
        ))}
      </Row>
      <Footnote>{t('leave.attachment.hint')}</Footnote>
      {failure && (
        <Banner
          tone="red"
          title={t(`leave.attachment.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
      {errorCode && <Banner tone="red" title={t(`errors.${errorCode}`)} />}
    </>
  );
}
