import type { ChoiceProps } from '../design-system/Chip';
import { runAction } from '../design-system/toast';
import { preferencesRecord } from '../preferences';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecord } from '../storage/useRecord';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
import { useTranslation } from './useTranslation';

export function useLanguageChoice(): ChoiceProps<Language | null> {
  const { t } = useTranslation();
  const { records } = useRuntime();
  return {
    label: t('common.language'),
    options: [
      { value: null, label: t('common.followSystem') },
      ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
    ],
    value: useRecord(preferencesRecord).language,
    onChange: language => runAction(records.patch(preferencesRecord, { language })),
  };
}
