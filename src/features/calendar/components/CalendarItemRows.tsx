import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDate, formatDateRange, joinDetails } from '@/shared/i18n/format';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { TONE_BY_KIND, type CalendarItem } from '../model/calendarItems';

function CalendarItemRow({ item }: { item: CalendarItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, startDate, endDate } = item;
  const tone = TONE_BY_KIND[kind];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <TranslatedRow
      title={item.title}
      subtitle={joinDetails(
        t(`calendar.kinds.${kind}`),
        endDate > startDate && formatDateRange(item),
      )}
      leading={
        <Column align="center" style={[styles.dateTile, { backgroundColor }]}>
          <Text variant="micro" color={tone}>
            {formatDate(startDate, 'shortWeekday')}
          </Text>
          <Text variant="section" color={tone}>
            {Number(startDate.slice(8))}
          </Text>
        </Column>
      }
    />
  );
}

interface CalendarItemRowsProps {
  items: CalendarItem[];
  /** Lists staff meetings with the rest instead of behind a row of their own. */
  showsStaffItems?: boolean;
}

export function CalendarItemRows({
  items,
  showsStaffItems = false,
}: CalendarItemRowsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedItems = showsStaffItems ? [] : items.filter(item => item.kind === 'staff');
  const renderRow = (item: CalendarItem): ReactNode => (
    <CalendarItemRow key={item.id} item={item} />
  );

  return (
    <RowGroup>
      {items.filter(item => !collapsedItems.includes(item)).map(renderRow)}
      {collapsedItems.length > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="caption" color="quiet">
            {t('calendar.staffCount', { count: collapsedItems.length })}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="quiet" />
        </Touchable>
      )}
      {isExpanded && collapsedItems.map(renderRow)}
    </RowGroup>
  );
}

const useStyles = createStyles(() => ({
  dateTile: {
    minWidth: 44,
    paddingHorizontal: 4,
    paddingTop: 5,
    paddingBottom: 1,
    borderRadius: RADIUS.field,
  },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
}));
