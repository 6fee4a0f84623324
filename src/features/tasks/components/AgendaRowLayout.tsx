import type { ReactNode } from 'react';
import { Column, Row } from '@/shared/design-system/Layout';
import { SwipeableRow, type SwipeAction } from '@/shared/design-system/SwipeableRow';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface AgendaRowLayoutProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  trailing: ReactNode;
  /** A button at the end of the row. */
  accessory?: ReactNode;
  isDone?: boolean;
  isDisabled?: boolean;
  isSwipeable: boolean;
  leadingAction?: SwipeAction;
  onDelete: () => void;
  onPress: () => void;
}

export function AgendaRowLayout(props: AgendaRowLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const { trailing, isDone } = props;
  const renderContent = (isDragging: boolean): ReactNode => (
    <Row gap={0} align="stretch">
      {props.leading}
      <Touchable
        disabled={isDragging || props.isDisabled}
        onPress={props.onPress}
        style={styles.content}
      >
        <Column isFlexible gap={2}>
          <Text
            variant="strong"
            color={isDone ? 'quiet' : 'main'}
            numberOfLines={isStacked ? undefined : 2}
            style={isDone && styles.doneTitle}
          >
            {props.title}
          </Text>
          <Text variant="caption" color="quiet">
            {props.subtitle}
          </Text>
          {isStacked && <Row>{trailing}</Row>}
        </Column>
        {!isStacked && trailing}
      </Touchable>
      {props.accessory ? <Row style={styles.accessory}>{props.accessory}</Row> : null}
    </Row>
  );
  if (!props.isSwipeable) return renderContent(false);
  return (
    <SwipeableRow
      leadingAction={props.leadingAction}
      trailingAction={{
        label: t('common.delete'),
        icon: 'trash-outline',
        tone: 'red',
        onTrigger: props.onDelete,
      }}
    >
      {renderContent}
    </SwipeableRow>
  );
}

const useStyles = createStyles(() => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingRight: 16,
  },
  accessory: { marginLeft: -12, paddingRight: 4 },
  doneTitle: { textDecorationLine: 'line-through' },
}));
