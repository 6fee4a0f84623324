export const en = {
  title: 'Term review',
  term: 'Term',
  empty: 'Nothing to look back on yet',
  emptyHint: 'Your review starts after the term’s first class.',
  openTimetable: 'Open the timetable',
  previous: 'Previous card',
  next: 'Next card',
  position: 'Card {{number}} of {{total}}',
  shareCard: 'Share this card',
  shareAll: 'Share all as images',
  shareVideo: 'Share as a video',
  videoLength: '{{seconds}} s, made on this phone',
  preparing: 'Preparing… {{percent}}%',
  exportFailed: 'That couldn’t be made. Keep Nextbell open and try again.',
  includeGrades: 'Include my grades',
  includeGradesHint: 'Anyone you share with will see them',
  noGrades: 'No final marks for this term yet',
  basis: 'Class hours follow your timetable, without holidays and cancelled classes.',
  cover: {
    finished: 'That was my term',
    ongoing: 'My term so far',
  },
  classHours: {
    heading: 'Hours in class',
    caption_one: '{{count}} class. Each ray is a day.',
    caption_other: '{{count}} classes. Each ray is a day.',
  },
  busiestDay: {
    heading: 'Busiest day',
  },
  topCourse: {
    heading: 'Most time spent in',
  },
  classTime: '{{duration}} of class in all',
  streak: {
    heading: 'Longest study streak',
    figure_one: '{{count}} day',
    figure_other: '{{count}} days',
    caption: '{{duration}} of focus in all',
  },
  tasks: {
    heading: 'Tasks done',
    caption: 'Out of {{total}} on my list',
  },
  books: {
    heading: 'Library books',
    caption: 'What I took home to read',
  },
  grades: {
    average: 'Term average',
    best: 'Best mark',
    caption: 'Where I did best',
  },
  summary: {
    heading: 'My term at a glance',
  },
};
