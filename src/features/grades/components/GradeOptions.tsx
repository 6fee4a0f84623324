import type { ReactNode } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { FieldError } from '@/shared/design-system/TextField';
import { showToast } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { newGradeReminderType } from '../data/contribution';
import { reloadAllTerms } from '../data/gradesQuery';
import { useUpdateGradeSettings, type GradeSettings } from '../data/settings';

export function GradeOptions({ settings }: { settings: GradeSettings }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const { icon, tone, titleKey, descriptionKey } = newGradeReminderType;
  const updateSettings = useUpdateGradeSettings();
  const { isBusy, errorCode, submit } = useSubmission();

  async function reloadGrades(): Promise<void> {
    await reloadAllTerms(runtime);
    showToast({ message: t('grades.reloaded') });
  }

  return (
    <Column gap={8}>
      <RowGroup>
        <SwitchRow
          icon="eye-off-outline"
          tone="neutral"
          title={t('grades.hideMarks')}
          subtitle={t('grades.hideMarksDetail')}
          isChecked={settings.hidesMarks}
          onChange={hidesMarks => updateSettings({ hidesMarks })}
        />
        <ListRow
          icon={icon}
          tone={tone}
          title={t(titleKey)}
          subtitle={t(descriptionKey)}
          onPress={() => navigate('reminders')}
        />
      </RowGroup>
      <Button
        variant="link"
        label={t('grades.reload')}
        isBusy={isBusy}
        onPress={() => submit(reloadGrades)}
      />
      {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
    </Column>
  );
}
