import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/shared/design-system/Card';
import { DayTile } from '@/shared/design-system/DayTile';
import { Icon } from '@/shared/design-system/Icon';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDate, formatDateRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { TONE_BY_KIND, type CalendarItem } from '../model/calendarItems';

function CalendarItemRow({ item }: { item: CalendarItem }): ReactNode {
  const { t } = useTranslation();
  const { kind, startDate, endDate } = item;
  return (
    <TranslatedRow
      title={item.title}
      subtitle={joinDetails(
        t(`calendar.kinds.${kind}`),
        endDate > startDate && formatDateRange(item),
      )}
      leading={
        <View accessible role="img" aria-label={formatDate(startDate)}>
          <DayTile date={startDate} tone={TONE_BY_KIND[kind]} />
        </View>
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
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
}));
