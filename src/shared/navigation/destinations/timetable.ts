import { defineDestinations } from '../destination';

export const timetableDestinations = defineDestinations({
  /** `?id=<course id>&tab=info|syllabus|folder|tasks` */
  course: { path: 'course', titleKey: 'course.title', icon: 'book-outline', tone: 'green' },
});
