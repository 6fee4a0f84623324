import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const CourseFolder = createLazyComponent(
  async () => (await import('./CourseFolder')).CourseFolder,
);

export const TakeClassPhotoButton = createLazyComponent(
  async () => (await import('./TakeClassPhotoButton')).TakeClassPhotoButton,
);
