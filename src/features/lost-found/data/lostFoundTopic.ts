import { listLostItemsCall, type LostItem } from '@nextbell/contract/boards';
import { createKeywordAlertSource, defineTopic } from '@/features/boards';
import { joinDetails } from '@/shared/i18n/format';
import type { ReminderType } from '@/shared/schedule/reminder';

export const lostFoundTopic = defineTopic('lostFound', listLostItemsCall);

export const lostFoundAlertType: ReminderType = {
  id: 'lostFound',
  titleKey: 'lostFound.title',
  descriptionKey: 'lostFound.alertDescription',
  icon: 'search-outline',
  tone: 'teal',
  isOnByDefault: true,
};

/** The text that the watch list is matched against. */
export function getItemText({ title, description, foundLocation }: LostItem): string {
  return joinDetails(title, description, foundLocation);
}

export const lostFoundAlertSource = createKeywordAlertSource(lostFoundTopic, {
  type: lostFoundAlertType,
  getText: getItemText,
  getLink: ({ id }) => ({ id: 'lostFound', params: { id } }),
});
