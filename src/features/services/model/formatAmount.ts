import { t } from 'i18next';

export function formatAmount(amount: number): string {
  return t('services.tuition.amount', { amount });
}
