import { defineDestinations } from '../destination';

export const foldersDestinations = defineDestinations({
  /** `?courseId=` or `?taskId=` preselects the subject. */
  timer: {
    path: 'timer',
    titleKey: 'timer.title',
    icon: 'timer-outline',
    tone: 'orange',
    keywords: 'pomodoro stopwatch focus streak 番茄鐘 碼錶 專注 計時',
  },
});
