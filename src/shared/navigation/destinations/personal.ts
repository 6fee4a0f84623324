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
  lock: {
    path: 'settings/lock',
    titleKey: 'lock.title',
    icon: 'lock-closed-outline',
    tone: 'green',
    keywords: 'passcode pin face id fingerprint 鎖定 解鎖碼 指紋',
  },
  theme: {
    path: 'settings/theme',
    titleKey: 'settings.theme.title',
    icon: 'color-palette-outline',
    tone: 'pink',
    keywords: 'theme colour color icon 主題 顏色 圖示',
  },
  privacy: {
    path: 'settings/privacy',
    titleKey: 'settings.privacy.title',
    icon: 'eye-off-outline',
    tone: 'purple',
    keywords: 'delete cloud data 隱私 刪除 雲端',
  },
  feedback: {
    path: 'settings/feedback',
    titleKey: 'settings.feedback.title',
    icon: 'chatbubble-ellipses-outline',
    tone: 'teal',
    keywords: 'bug report suggestion contact 意見 回報 建議',
  },
  licenses: {
    path: 'settings/licences',
    titleKey: 'settings.licenses.title',
    icon: 'document-text-outline',
    tone: 'neutral',
    keywords: 'licenses open source about 授權 開源 關於',
  },
});
