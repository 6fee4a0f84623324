import { defineDestinations } from '../destination';

export const reviewDestinations = defineDestinations({
  /** `?term=` selects a term. The default is the latest one that has started. */
  review: {
    path: 'review',
    titleKey: 'review.title',
    icon: 'sparkles-outline',
    tone: 'purple',
    keywords: 'recap semester story share video 回顧 學期 總結 分享 影片',
  },
});
