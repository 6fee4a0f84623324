import type { Textbook } from '@nextbell/contract/syllabus';
import type { ReactNode } from 'react';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Badge } from '@/shared/design-system/Badge';
import { Icon } from '@/shared/design-system/Icon';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE, type Tone } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatTimestamp, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DestinationLink } from '@/shared/navigation/link';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useToday } from '@/shared/runtime/useNow';
import { getIsbnLookupQuery } from '../data/catalogQueries';
import { describeAvailability } from '../model/format';

interface HoldingsLinkProps {
  label?: string;
  tone?: Tone;
  detail: string;
  link: DestinationLink;
}

function HoldingsLink({ label, tone = 'neutral', detail, link }: HoldingsLinkProps): ReactNode {
  const navigate = useNavigate();
  const styles = useStyles();
  return (
    <Touchable onPress={() => navigate(link.id, link.params)} style={styles.link}>
      <Icon name="library-outline" size={18} color="quiet" />
      <Row isFlexible wraps style={styles.content}>
        {label ? <Badge label={label} tone={tone} /> : null}
        <Text variant="caption" color="quiet" style={styles.detail}>
          {detail}
        </Text>
      </Row>
      <Icon name="chevron-forward" size={16} color="quiet" />
    </Touchable>
  );
}

function createSearchLink(title: string): DestinationLink {
  return { id: 'librarySearch', params: { query: title } };
}

function IsbnHoldings({ isbn, title }: { isbn: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data, errorCode, fetchedAt } = useCachedQuery(getIsbnLookupQuery(isbn));
  const link: DestinationLink = { id: 'libraryBook', params: { isbn } };

  if (!data) {
    const detail = t(errorCode ? 'library.holdings.failed' : 'library.holdings.checking');
    return <HoldingsLink detail={detail} link={link} />;
  }
  if (!data.book) {
    return (
      <HoldingsLink
        label={t('library.book.notFound')}
        detail={t('library.holdings.otherEditions')}
        link={createSearchLink(title)}
      />
    );
  }
  const { copies } = data.book;
  const copy = copies.find(({ status }) => status === 'onShelf') ?? copies[0];
  const age =
    errorCode &&
    fetchedAt !== null &&
    t('common.updatedAt', { time: formatTimestamp(fetchedAt, today) });
  return (
    <HoldingsLink
      {...describeAvailability(copies)}
      detail={joinDetails(copy?.callNumber, age)}
      link={link}
    />
  );
}

/** One tappable line with a textbook's shelf status. It has no horizontal padding of its own. */
export function TextbookHoldings({
  textbook: { isbn, title },
}: {
  textbook: Pick<Textbook, 'isbn' | 'title'>;
}): ReactNode {
  const { t } = useTranslation();
  if (isbn) return <IsbnHoldings isbn={isbn} title={title} />;
  return <HoldingsLink detail={t('library.search.title')} link={createSearchLink(title)} />;
}

const useStyles = createStyles(() => ({
  link: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  content: { rowGap: 4, paddingVertical: 10 },
  detail: { flexShrink: 1 },
}));
