import { defineDestinations } from '../destination';

export const planningDestinations = defineDestinations({
  /** Accepts `query`. */
  offerings: {
    path: 'offerings',
    titleKey: 'offerings.title',
    icon: 'search-outline',
    tone: 'blue',
    keywords: 'course catalogue search seats 開課 課程查詢 通識',
  },
  trial: {
    path: 'offerings/trial',
    titleKey: 'offerings.trial.title',
    icon: 'flask-outline',
    tone: 'purple',
    keywords: 'plan next term clash swap section 模擬 排課 試排 衝堂',
  },
  enrolment: {
    path: 'enrolment',
    titleKey: 'enrolment.title',
    icon: 'list-circle-outline',
    tone: 'orange',
    keywords: 'enrollment registration wish list credits add drop 選課 志願 加退選 學分',
  },
  /** Accepts `kind` (`class`, `room` or `teacher`), or `teacher` with a teacher's name. */
  lookups: {
    path: 'lookups',
    titleKey: 'lookups.title',
    icon: 'albums-outline',
    tone: 'green',
    keywords: 'class room teacher schedule 班級課表 教室課表 教師課表',
  },
  /** Accepts `kind` and `id`. A route of its own, so that Back returns to the list. */
  lookupTimetable: {
    path: 'lookups/timetable',
    titleKey: 'lookups.title',
    icon: 'albums-outline',
    tone: 'green',
  },
  /** Accepts `campus`, `building` and a `time` today (`HH:mm`). */
  freeRooms: {
    path: 'free-rooms',
    titleKey: 'lookups.freeRooms.title',
    icon: 'business-outline',
    tone: 'teal',
    keywords: 'empty classroom study 空教室 自習',
  },
  /** Accepts `view` (`code`, `scan` or `compare`). */
  classmates: {
    path: 'classmates',
    titleKey: 'classmates.title',
    icon: 'people-outline',
    tone: 'pink',
    keywords: 'friends qr code share timetable free periods 同學 共同空堂 交換課表',
  },
});
