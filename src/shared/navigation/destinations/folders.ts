import { defineDestinations } from '../destination';

export const foldersDestinations = defineDestinations({
  notes: {
    path: 'notes',
    titleKey: 'folders.title',
    icon: 'folder-open-outline',
    tone: 'yellow',
    keywords: 'notes photos checklist exam scope 筆記 照片 板書 清單 考試範圍',
  },
  /** `?id=<course id>` */
  folder: {
    path: 'notes/folder',
    titleKey: 'folders.folder',
    icon: 'folder-outline',
    tone: 'yellow',
  },
  /** `?id=` opens a note. `?courseId=`, or no parameter, starts one; `&pinned=true` pins it. */
  note: { path: 'notes/edit', titleKey: 'folders.note', icon: 'create-outline', tone: 'blue' },
  /** `?id=<photo id>` */
  photo: { path: 'notes/photo', titleKey: 'folders.photos', icon: 'image-outline', tone: 'purple' },
  /** `?courseId=` limits the import to one course. */
  photoImport: {
    path: 'notes/import',
    titleKey: 'folders.import.title',
    icon: 'images-outline',
    tone: 'purple',
  },
  /** `?courseId=` or `?taskId=` preselects the subject. */
  timer: {
    path: 'timer',
    titleKey: 'timer.title',
    icon: 'timer-outline',
    tone: 'orange',
    keywords: 'pomodoro stopwatch focus streak 番茄鐘 碼錶 專注 計時',
  },
});
