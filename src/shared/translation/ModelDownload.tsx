import type { ReactNode } from 'react';
import { Banner } from '../design-system/Banner';
import { Button } from '../design-system/Button';
import { Column } from '../design-system/Layout';
import { ProgressBar } from '../design-system/ProgressBar';
import { Text } from '../design-system/Text';
import { useTranslation } from '../i18n/useTranslation';
import { useRuntime } from '../runtime/RuntimeContext';
import { downloadModels } from './models';
import { useTranslationState } from './translationStore';

/** Offers, tracks or retries the download for `language`. Empty once its models are ready. */
export function ModelDownload({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = useTranslationState(state => state.statusByLanguage[language]);
  const fraction = useTranslationState(state => state.downloadFraction);
  const startDownload = (): void => void downloadModels(runtime, language);

  if (status === 'missing') {
    return (
      <Button
        variant="secondary"
        icon="language-outline"
        label={t('machineTranslation.download')}
        onPress={startDownload}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="red"
        title={t('machineTranslation.downloadFailed')}
        action={{ label: t('common.retry'), onPress: startDownload }}
      />
    );
  }
  if (status !== 'downloading') return null;

  const label = t('machineTranslation.downloading', { percent: Math.round(fraction * 100) });
  return (
    <Column gap={8}>
      <Text variant="label" color="soft" isTabular>
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
