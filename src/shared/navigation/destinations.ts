import type { Destination } from './destination';

export const destinations = {
  today: {
    path: 'today',
    titleKey: 'today.title',
    icon: 'sunny-outline',
    selectedIcon: 'sunny',
    tone: 'green',
  },
  settings: {
    path: 'settings',
    titleKey: 'settings.title',
    icon: 'person-outline',
    tone: 'neutral',
  },
  coursePicker: {
    path: 'timetable/pick',
    titleKey: 'schedule.picker.title',
    icon: 'checkbox-outline',
    tone: 'green',
  },
  campus: {
    path: 'campus',
    titleKey: 'campus.title',
    icon: 'grid-outline',
    selectedIcon: 'grid',
    tone: 'green',
  },
  transit: { path: 'transit', titleKey: 'transit.title', icon: 'bus-outline', tone: 'blue' },
  weather: {
    path: 'weather',
    titleKey: 'weather.title',
    icon: 'partly-sunny-outline',
    tone: 'yellow',
  },
  arrange: {
    path: 'today/arrange',
    titleKey: 'today.arrange.title',
    icon: 'options-outline',
    tone: 'purple',
  },
  reminders: {
    path: 'settings/reminders',
    titleKey: 'reminders.title',
    icon: 'notifications-outline',
    tone: 'pink',
  },
  commute: {
    path: 'settings/home',
    titleKey: 'commute.title',
    icon: 'home-outline',
    tone: 'orange',
  },
} as const satisfies Record<string, Destination>;

export type DestinationId = keyof typeof destinations;

export const TABS_ROUTE = 'tabs';
export const TAB_IDS = ['today', 'campus'] as const satisfies DestinationId[];

export function isTab(id: DestinationId): boolean {
  return TAB_IDS.some(tabId => tabId === id);
}

export const STACK_IDS = (Object.keys(destinations) as DestinationId[]).filter(id => !isTab(id));
