import { defineDestinations } from '../destination';

export const libraryDestinations = defineDestinations({
  /** Accepts `date` (`YYYY-MM-DD`), and `start` and `end` (`HH:mm`). */
  rooms: {
    path: 'rooms',
    titleKey: 'rooms.title',
    icon: 'time-outline',
    tone: 'teal',
    keywords: 'study discussion room booking reserve 討論室 空間 預約',
  },
});
