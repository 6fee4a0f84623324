import { defineDestinations } from '../destination';

export const studyDestinations = defineDestinations({
  tasks: {
    path: 'tasks',
    titleKey: 'tasks.title',
    icon: 'checkbox-outline',
    tone: 'green',
    keywords: 'assignments homework to-do 待辦 作業 報告',
    tab: { index: 2, selectedIcon: 'checkbox' },
  },
  /** `?id=` edits a task. Without it, `?courseId=` preselects the new task's course. */
  taskForm: { path: 'tasks/edit', titleKey: 'tasks.new', icon: 'add-outline', tone: 'green' },
  exams: {
    path: 'exams',
    titleKey: 'exams.myExams',
    icon: 'create-outline',
    tone: 'pink',
    keywords: 'midterm final quiz test countdown 考試 期中考 期末考 小考',
  },
  /** Takes the same parameters as `taskForm`. */
  examForm: { path: 'exams/edit', titleKey: 'exams.new', icon: 'add-outline', tone: 'pink' },
  deadlines: {
    path: 'deadlines',
    titleKey: 'deadlines.title',
    icon: 'flag-outline',
    tone: 'orange',
    keywords: 'due dates timeline term overview 截止 期限 學期總覽',
  },
});
