export { ArticleBody } from './components/ArticleBody';
export { DateTile } from './components/DateTile';
export { FactRows } from './components/FactRows';
export { FallbackNote, FeedQueryState, FeedStatus, NoMatches } from './components/FeedStates';
export { KeywordAlertsButton, KeywordSheet } from './components/KeywordSheet';
export { NotificationsOffBanner } from './components/NotificationsOffBanner';
export { PostCard } from './components/PostCard';
export { PostNotice, RemovedPost } from './components/PostNotice';
export { SaveButton } from './components/SaveButton';
export { getArticleQuery } from './data/articleQuery';
export { createKeywordAlertSource, createKeywordLocalData } from './data/keywordSources';
export { defineTopic, type Topic } from './data/topic';
export { createTopicService } from './data/topicService';
export { defineSavedPostSource, useSavedPosts, type SavedPosts } from './data/savedPosts';
export { useOpenPost } from './data/useOpenPost';
export { useTopicPosts } from './data/useTopicPosts';
export {
  createDeadlineItem,
  createDeadlineReminder,
  getDeadlineTone,
  type PostDeadline,
} from './model/deadlines';
export { findMatchingKeyword } from './model/keywords';
export { isPostOutdated, listUniquePosts, type TrackedFeed } from './model/trackedFeed';
