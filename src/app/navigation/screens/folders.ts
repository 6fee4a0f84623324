import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const foldersScreens = {
  notes: createLazyComponent(
    async () => (await import('@/features/folders/screens/NotesScreen')).NotesScreen,
  ),
  folder: createLazyComponent(
    async () => (await import('@/features/folders/screens/FolderScreen')).FolderScreen,
  ),
  note: createLazyComponent(
    async () => (await import('@/features/folders/screens/NoteScreen')).NoteScreen,
  ),
  photo: createLazyComponent(
    async () => (await import('@/features/folders/screens/PhotoScreen')).PhotoScreen,
  ),
  photoImport: createLazyComponent(
    async () => (await import('@/features/folders/screens/PhotoImportScreen')).PhotoImportScreen,
  ),
  timer: createLazyComponent(
    async () => (await import('@/features/timer/screens/TimerScreen')).TimerScreen,
  ),
};
