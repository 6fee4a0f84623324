import type { ReactNode } from 'react';
import { IconButton } from '@/shared/design-system/IconButton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useGradeSettings, useUpdateGradeSettings } from '../data/settings';

export function HideMarksButton({ isRaised }: { isRaised?: boolean }): ReactNode {
  const { t } = useTranslation();
  const hidesMarks = useGradeSettings()?.hidesMarks ?? false;
  const updateSettings = useUpdateGradeSettings();
  return (
    <IconButton
      icon={hidesMarks ? 'eye-off-outline' : 'eye-outline'}
      label={t(hidesMarks ? 'grades.showMarks' : 'grades.hideMarks')}
      isRaised={isRaised}
      onPress={() => updateSettings({ hidesMarks: !hidesMarks })}
    />
  );
}
