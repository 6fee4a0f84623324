import type { ComponentType } from 'react';
import type { DestinationId } from '@/shared/navigation/destinations';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import { campusLifeScreens } from './campusLife';
import { dailyScreens } from './daily';
import { foldersScreens } from './folders';
import { libraryScreens } from './library';
import { personalScreens } from './personal';
import { placesScreens } from './places';
import { planningScreens } from './planning';
import { recordsScreens } from './records';
import { reviewScreens } from './review';
import { studyScreens } from './study';
import { systemScreens } from './system';
import { timetableScreens } from './timetable';

export const SignInScreen = createLazyComponent(
  async () => (await import('@/features/auth/screens/SignInScreen')).SignInScreen,
);

export const screens: Record<DestinationId, ComponentType> = {
  ...dailyScreens,
  ...timetableScreens,
  ...studyScreens,
  ...foldersScreens,
  ...recordsScreens,
  ...planningScreens,
  ...libraryScreens,
  ...placesScreens,
  ...campusLifeScreens,
  ...systemScreens,
  ...reviewScreens,
  ...personalScreens,
};
