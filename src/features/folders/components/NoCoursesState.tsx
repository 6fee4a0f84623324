import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';

export function NoCoursesState(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t('folders.noCoursesTitle')}
      message={t('folders.noCoursesMessage')}
      action={{ label: t('schedule.picker.title'), onPress: () => navigate('coursePicker') }}
    />
  );
}
