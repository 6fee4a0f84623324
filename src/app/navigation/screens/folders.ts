import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const foldersScreens = {
  timer: createLazyComponent(
    async () => (await import('@/features/timer/screens/TimerScreen')).TimerScreen,
  ),
};
