import { toSchoolDate } from '@nextbell/contract';
import type { DocumentKind } from '@nextbell/contract/documents';
import type { ReactNode } from 'react';
import { PDF_MIME_TYPE } from '@/device/documents';
import { useSubmission } from '@/shared/api/useSubmission';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { formatFileSize } from '@/shared/fileSize';
import { formatTimestamp, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { downloadDocument, getSavedDocumentRecord, loadDocumentUri } from '../data/savedDocuments';
import { DocumentThumbnail } from './DocumentThumbnail';

const THUMBNAIL_BY_KIND = {
  certificate: { icon: 'ribbon-outline', tone: 'green' },
  transcript: { icon: 'stats-chart-outline', tone: 'blue' },
  confirmation: { icon: 'checkbox-outline', tone: 'purple' },
} as const;

export function DocumentCard({ kind }: { kind: DocumentKind }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { campusData, device } = runtime;
  const openUrl = useOpenUrl();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const saved = useRecord(getSavedDocumentRecord(kind));
  const { isBusy, errorCode, submit } = useSubmission();
  const title = t(`documents.${kind}.title`);
  const isFromEarlierTerm =
    saved &&
    campusData.getOfficialTermId(toSchoolDate(saved.fetchedAt)) !==
      campusData.getOfficialTermId(today);
  const isOnSiteOnly = errorCode === 'not-in-menu' || errorCode === 'page-unrecognized';
  const siteAction = {
    label: t('common.openSchoolSite'),
    onPress: () => openUrl(campusData.links.sis),
  };

  async function shareDocument(): Promise<void> {
    const uri = await loadDocumentUri(runtime, kind);
    await device.sharing.shareFiles([{ uri, name: `${title}.pdf`, mimeType: PDF_MIME_TYPE }]);
  }

  async function viewDocument(): Promise<void> {
    const result = await device.pdf.viewFile(await loadDocumentUri(runtime, kind), title);
    if (result === 'unavailable') await shareDocument();
  }

  const download = (): void => submit(() => downloadDocument(runtime, kind));

  return (
    <Card role="region" aria-label={title}>
      <Row gap={16}>
        {!isLargeText && <DocumentThumbnail {...THUMBNAIL_BY_KIND[kind]} />}
        <Column isFlexible align="flex-start" gap={4}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Footnote>{t(`documents.${kind}.purpose`)}</Footnote>
          {saved && (
            <Text variant="label" color="accent">
              {joinDetails(
                t('documents.saved', { time: formatTimestamp(saved.fetchedAt, today) }),
                formatFileSize(saved.byteCount),
              )}
            </Text>
          )}
          {isFromEarlierTerm && <Badge tone="orange" label={t('documents.earlierTerm')} />}
        </Column>
      </Row>
      {errorCode && (
        <Banner
          tone="red"
          title={t(`errors.${errorCode}`)}
          action={isOnSiteOnly ? siteAction : undefined}
        />
      )}
      {saved ? (
        <Row gap={4}>
          <Column isFlexible>
            <Button
              variant="secondary"
              icon="eye-outline"
              label={t('documents.view')}
              isBusy={isBusy}
              onPress={() => submit(viewDocument)}
            />
          </Column>
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => submit(shareDocument)}
          />
          <IconButton icon="refresh-outline" label={t('documents.update')} onPress={download} />
        </Row>
      ) : (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('documents.download')}
          isBusy={isBusy}
          onPress={download}
        />
      )}
    </Card>
  );
}
