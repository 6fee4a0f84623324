import type { ReactNode } from 'react';
import { FirstWeekdayRow } from '@/features/timetable';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { useLanguageChoice } from '@/shared/i18n/useLanguageChoice';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { APPEARANCES, preferencesRecord } from '@/shared/preferences';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const preferences = useRecord(preferencesRecord);
  const languageChoice = useLanguageChoice();

  return (
    <Section title={t('settings.display')}>
      <RowGroup>
        <ChoiceRow icon="language-outline" tone="blue" {...languageChoice} />
        <ChoiceRow
          icon="contrast-outline"
          tone="purple"
          label={t('settings.appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(value === 'system' ? 'common.followSystem' : `settings.appearance.${value}`),
          }))}
          value={preferences.appearance}
          onChange={appearance => runAction(records.patch(preferencesRecord, { appearance }))}
        />
        <FirstWeekdayRow />
      </RowGroup>
    </Section>
  );
}
