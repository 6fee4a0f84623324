import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { getTargetLanguage } from '@/shared/translation/languages';
import { ModelDownload } from '@/shared/translation/ModelDownload';
import { deleteModels, downloadModels } from '@/shared/translation/models';
import { isTranslationEnabledRecord } from '@/shared/translation/records';
import { useTranslationState } from '@/shared/translation/translationStore';

function TranslationControls({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isEnabled = useRecord(isTranslationEnabledRecord);
  const isReady = useTranslationState(state => state.statusByLanguage[language] === 'ready');

  async function setEnabled(isChecked: boolean): Promise<void> {
    await runtime.records.update(isTranslationEnabledRecord, () => isChecked);
    if (isChecked && !isReady) await downloadModels(runtime, language);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="language-outline"
          tone="blue"
          title={t('machineTranslation.enable')}
          subtitle={t('machineTranslation.enableHint')}
          isChecked={isEnabled}
          onChange={isChecked => runAction(setEnabled(isChecked))}
        />
        {isReady && (
          <ListRow
            icon="cloud-done-outline"
            tone="green"
            title={t('machineTranslation.ready')}
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('machineTranslation.remove')}
                onPress={() => runAction(deleteModels(runtime, language))}
              />
            }
          />
        )}
      </RowGroup>
      {isEnabled && <ModelDownload language={language} />}
      <Footnote>{t('machineTranslation.privacy')}</Footnote>
    </>
  );
}

/** A section of Settings. */
export function TranslationSettings(): ReactNode {
  const { t, i18n } = useTranslation();
  const language = getTargetLanguage(i18n.language);
  return (
    <Section title={t('machineTranslation.title')}>
      {language === null ? (
        <RowGroup>
          <ListRow
            icon="language-outline"
            tone="neutral"
            title={t('machineTranslation.enable')}
            subtitle={t('machineTranslation.chineseActive')}
          />
        </RowGroup>
      ) : (
        <TranslationControls language={language} />
      )}
    </Section>
  );
}
