import { defineDestinations } from '../destination';

// Every destination but `course` accepts `?term=115-1`.
export const timetableDestinations = defineDestinations({
  /** Also accepts `?date=YYYY-MM-DD`. */
  timetable: {
    path: 'timetable',
    titleKey: 'timetable.title',
    icon: 'calendar-outline',
    tone: 'green',
    keywords: 'schedule classes week 課表 課程 上課',
    tab: { index: 1, selectedIcon: 'calendar' },
  },
  /** `?id=<course id>&tab=info|syllabus|folder|tasks`. `date` selects one of its meetings. */
  course: { path: 'course', titleKey: 'course.title', icon: 'book-outline', tone: 'green' },
  textbooks: {
    path: 'textbooks',
    titleKey: 'course.syllabus.textbooks.title',
    icon: 'book-outline',
    tone: 'purple',
    keywords: 'books isbn reading syllabus 教科書 用書 書單',
  },
  calendar: {
    path: 'calendar',
    titleKey: 'calendar.title',
    icon: 'calendar-number-outline',
    tone: 'orange',
    keywords: 'holidays term dates week 行事曆 放假 開學 週次',
  },
  calendarExport: {
    path: 'timetable/export',
    titleKey: 'timetable.export.title',
    icon: 'calendar-outline',
    tone: 'blue',
    keywords: 'ics ical google apple 匯出 行事曆',
  },
  timetableImage: {
    path: 'timetable/image',
    titleKey: 'timetable.image.title',
    icon: 'image-outline',
    tone: 'pink',
    keywords: 'wallpaper picture lock screen share 桌布 圖片 分享',
  },
});
