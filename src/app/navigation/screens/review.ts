import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const reviewScreens = {
  review: createLazyComponent(
    async () => (await import('@/features/review/screens/ReviewScreen')).ReviewScreen,
  ),
};
