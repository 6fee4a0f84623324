import { useState, type ReactNode } from 'react';
import { NumberField } from '@/features/grades';
import { Button } from '@/shared/design-system/Button';
import { Sheet } from '@/shared/design-system/Sheet';
import { FieldError, TextField } from '@/shared/design-system/TextField';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRecord } from '@/shared/storage/useRecord';
import { auditSettingsRecord, useUpdateAuditSettings } from '../data/settings';
import {
  CREDIT_FIELDS,
  MAX_OWN_COURSE_COUNT,
  parseOwnRules,
  type OwnRulesError,
  type OwnRulesInput,
} from '../model/ownRules';
import type { Rules } from '../model/rules';
import { MAX_TOTAL_CREDITS } from '../model/settings';

export function OwnRulesSheet({
  rules,
  onClose,
}: {
  rules: Rules;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { ownRules } = useRecord(auditSettingsRecord);
  const updateSettings = useUpdateAuditSettings();
  const [initialInput] = useState<OwnRulesInput>({
    totalCredits: String(rules.totalCredits || ''),
    requiredCredits: String(ownRules?.requiredCredits ?? ''),
    electiveCredits: String(ownRules?.electiveCredits ?? ''),
    courseNames: ownRules?.requiredCourseNames.join('\n') ?? '',
  });
  const [input, setInput] = useState(initialInput);
  const [error, setError] = useState<OwnRulesError | null>(null);
  const generalCredits = rules.creditsByCategory.genEd;

  function saveRules(closeSheet: () => void): void {
    const parsed = parseOwnRules(input, generalCredits);
    if (typeof parsed === 'string') setError(parsed);
    else runAction(updateSettings(() => ({ ownRules: parsed })).then(closeSheet));
  }

  return (
    <Sheet
      title={t('graduation.rules.enter')}
      hasUnsavedInput={input !== initialInput}
      onClose={onClose}
    >
      {closeSheet => (
        <>
          {CREDIT_FIELDS.map(field => (
            <NumberField
              key={field}
              label={t(`graduation.rules.${field}`)}
              text={input[field]}
              max={MAX_TOTAL_CREDITS}
              onChangeText={text => setInput({ ...input, [field]: text })}
            />
          ))}
          <TextField
            multiline
            label={t('graduation.rules.courseNames')}
            defaultValue={initialInput.courseNames}
            onChangeText={courseNames => setInput({ ...input, courseNames })}
          />
          {error && (
            <FieldError
              message={t(`graduation.rules.error.${error}`, {
                general: generalCredits,
                max: MAX_OWN_COURSE_COUNT,
              })}
            />
          )}
          <Button label={t('common.save')} onPress={() => saveRules(closeSheet)} />
        </>
      )}
    </Sheet>
  );
}
