import { createLazyComponent } from '@/shared/runtime/lazyComponent';

const LookupsScreen = createLazyComponent(
  async () => (await import('@/features/lookups/screens/LookupsScreen')).LookupsScreen,
);

export const planningScreens = {
  offerings: createLazyComponent(
    async () => (await import('@/features/offerings/screens/OfferingsScreen')).OfferingsScreen,
  ),
  trial: createLazyComponent(
    async () => (await import('@/features/trial/screens/TrialScreen')).TrialScreen,
  ),
  enrolment: createLazyComponent(
    async () => (await import('@/features/enrolment/screens/EnrolmentScreen')).EnrolmentScreen,
  ),
  lookups: LookupsScreen,
  lookupTimetable: LookupsScreen,
  freeRooms: createLazyComponent(
    async () => (await import('@/features/free-rooms/screens/FreeRoomsScreen')).FreeRoomsScreen,
  ),
  classmates: createLazyComponent(
    async () => (await import('@/features/classmates/screens/ClassmatesScreen')).ClassmatesScreen,
  ),
};
