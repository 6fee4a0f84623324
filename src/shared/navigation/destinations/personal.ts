import { defineDestinations } from '../destination';

export const personalDestinations = defineDestinations({
  /** Accepts `query`. */
  search: { path: 'search', titleKey: 'common.search', icon: 'search-outline', tone: 'neutral' },
  features: {
    path: 'features',
    titleKey: 'search.features.title',
    icon: 'star-outline',
    tone: 'yellow',
    keywords: 'favourites favorites shortcuts 所有功能 最愛 捷徑',
  },
  permissions: {
    path: 'settings/permissions',
    titleKey: 'settings.permissions.title',
    icon: 'shield-checkmark-outline',
    tone: 'blue',
    keywords: 'camera photos location access 權限 相機 照片 位置',
  },
});
