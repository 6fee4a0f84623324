import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/design-system/EmptyState';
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
