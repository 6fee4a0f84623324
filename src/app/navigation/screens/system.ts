import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const systemScreens = {
  widgets: createLazyComponent(
    async () => (await import('@/features/widgets/screens/WidgetsScreen')).WidgetsScreen,
  ),
};
