import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { dependsOnHoursOrPrice, type FoodFilters } from '../model/filters';

interface NoPlacesStateProps {
  filters: FoodFilters;
  onClearFilters: () => void;
}

export function NoPlacesState({ filters, onClearFilters }: NoPlacesStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="restaurant-outline"
      tone="orange"
      title={t('food.noMatch')}
      message={t(dependsOnHoursOrPrice(filters) ? 'food.noHoursHint' : 'food.noMatchHint')}
      action={{ label: t('food.clearFilters'), onPress: onClearFilters }}
    />
  );
}
