import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const placesScreens = {
  map: createLazyComponent(
    async () => (await import('@/features/map/screens/MapScreen')).MapScreen,
  ),
  food: createLazyComponent(
    async () => (await import('@/features/food/screens/FoodScreen')).FoodScreen,
  ),
  foodPlace: createLazyComponent(
    async () => (await import('@/features/food/screens/PlaceFormScreen')).PlaceFormScreen,
  ),
  wheel: createLazyComponent(
    async () => (await import('@/features/food/screens/WheelScreen')).WheelScreen,
  ),
  directory: createLazyComponent(
    async () => (await import('@/features/directory/screens/DirectoryScreen')).DirectoryScreen,
  ),
  emergency: createLazyComponent(
    async () => (await import('@/features/directory/screens/EmergencyScreen')).EmergencyScreen,
  ),
  wifi: createLazyComponent(
    async () => (await import('@/features/wifi/screens/WifiScreen')).WifiScreen,
  ),
  services: createLazyComponent(
    async () => (await import('@/features/services/screens/ServicesScreen')).ServicesScreen,
  ),
  tuition: createLazyComponent(
    async () => (await import('@/features/services/screens/TuitionScreen')).TuitionScreen,
  ),
  fitness: createLazyComponent(
    async () => (await import('@/features/services/screens/FitnessScreen')).FitnessScreen,
  ),
};
