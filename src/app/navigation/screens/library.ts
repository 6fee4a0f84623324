import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const libraryScreens = {
  library: createLazyComponent(
    async () => (await import('@/features/library/screens/LibraryScreen')).LibraryScreen,
  ),
  libraryLoans: createLazyComponent(
    async () => (await import('@/features/library/screens/LoansScreen')).LoansScreen,
  ),
  librarySearch: createLazyComponent(
    async () => (await import('@/features/library/screens/SearchScreen')).SearchScreen,
  ),
  libraryScan: createLazyComponent(
    async () => (await import('@/features/library/screens/ScanScreen')).ScanScreen,
  ),
  libraryBook: createLazyComponent(
    async () => (await import('@/features/library/screens/BookScreen')).BookScreen,
  ),
  libraryCard: createLazyComponent(
    async () => (await import('@/features/library/screens/CardScreen')).CardScreen,
  ),
  libraryPassword: createLazyComponent(
    async () => (await import('@/features/library/screens/PasswordScreen')).PasswordScreen,
  ),
  rooms: createLazyComponent(
    async () => (await import('@/features/rooms/screens/RoomsScreen')).RoomsScreen,
  ),
};
