import type { Feed, Post } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { COURSE_TONES } from '@/shared/design-system/tokens';
import { formatDate, formatRelativeDate, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';

interface PostBylineProps {
  post: Post;
  feed: Feed<Post> | null;
  /** Precedes the source. */
  children?: ReactNode;
}

export function PostByline({
  post: { boardId, source, publishedDate },
  feed,
  children,
}: PostBylineProps): ReactNode {
  useTranslation();
  const today = useToday();
  const boardIndex = feed?.boards.findIndex(board => board.id === boardId) ?? -1;
  const isThisYear = publishedDate?.startsWith(today.slice(0, 4));
  return (
    <Row wraps>
      {children}
      <Badge
        label={localizeText(source)}
        tone={COURSE_TONES[boardIndex % COURSE_TONES.length] ?? 'neutral'}
      />
      {publishedDate !== null && (
        <Text variant="caption" color="quiet">
          {isThisYear
            ? formatRelativeDate(publishedDate, today)
            : formatDate(publishedDate, 'fullDate')}
        </Text>
      )}
    </Row>
  );
}
