import type { BoardStatus, BoardTopic, Feed, Post } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import type { QueryResult } from '@/shared/api/useCachedQuery';
import { Banner } from '@/shared/design-system/Banner';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Footnote } from '@/shared/design-system/Footnote';
import { joinList, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';

function IncompleteFeedBanner({ boards }: { boards: BoardStatus[] }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const failedBoards = boards.filter(board => board.hasFailed);
  const affectedBoard = failedBoards[0] ?? boards.find(board => board.skippedRowCount > 0);
  if (!affectedBoard) return null;

  const title = affectedBoard.hasFailed
    ? t('news.feed.failed', {
        names: joinList(failedBoards.map(board => localizeText(board.name))),
      })
    : t('news.feed.skipped', {
        count: affectedBoard.skippedRowCount,
        name: localizeText(affectedBoard.name),
      });
  return (
    <Banner
      tone="orange"
      title={title}
      action={{ label: t('common.openSchoolSite'), onPress: () => openUrl(affectedBoard.url) }}
    />
  );
}

interface FeedStatusProps {
  result: QueryResult<Feed<Post>>;
  /** Reports only the boards of this topic. */
  topic?: BoardTopic;
}

/** The loading, error, offline and partly failed states of a feed. */
export function FeedQueryState({ result, topic }: FeedStatusProps): ReactNode {
  return (
    <QueryState result={result}>
      {feed =>
        result.errorCode === null && (
          <IncompleteFeedBanner
            boards={feed.boards.filter(board => !topic || board.topic === topic)}
          />
        )
      }
    </QueryState>
  );
}

/** `FeedQueryState` and the translation notice, for a screen with one feed. */
export function FeedStatus(props: FeedStatusProps): ReactNode {
  return (
    <>
      <FeedQueryState {...props} />
      <TranslationNotice />
    </>
  );
}

/** Says so when the listed posts come from the news boards. */
export function FallbackNote({
  feed,
  topic,
}: {
  feed: Feed<Post> | null;
  topic: BoardTopic;
}): ReactNode {
  const { t } = useTranslation();
  if (!feed || feed.boards.some(board => board.topic === topic)) return null;
  return <Footnote>{t('news.feed.fromNews')}</Footnote>;
}

export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('news.feed.noMatches')}
      message={t('news.feed.noMatchesHint')}
    />
  );
}
