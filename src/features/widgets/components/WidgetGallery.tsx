import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WidgetEntry, WidgetKind, WidgetRow } from '@/device/timeline';
import { Card } from '@/shared/design-system/Card';
import { Icon, type IconName } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS, themes } from '@/shared/design-system/tokens';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { useNow } from '@/shared/runtime/useNow';
import { buildCurrentEntry, type TimelineInputs } from '../model/buildTimeline';

/** As many as a medium widget shows. */
const VISIBLE_ROW_COUNT = 3;

interface ContentProps {
  entry: WidgetEntry;
  icon: IconName;
  isOnGradient?: boolean;
}

function SummaryContent({ entry, icon, isOnGradient }: ContentProps): ReactNode {
  const headingColor = isOnGradient ? 'onGradientSoft' : 'green';
  const mainColor = isOnGradient ? 'onGradient' : 'main';
  return (
    <>
      <Row gap={6}>
        <Icon name={icon} size={14} color={headingColor} />
        <Column isFlexible>
          <Text variant="label" color={headingColor}>
            {entry.heading}
          </Text>
        </Column>
      </Row>
      <Column gap={2}>
        {entry.value !== '' && (
          <Text variant="display" color={mainColor} isTabular>
            {entry.value}
          </Text>
        )}
        <Text variant="strong" color={mainColor} numberOfLines={2}>
          {entry.title}
        </Text>
        {entry.detail !== '' && (
          <Text
            variant="caption"
            color={isOnGradient ? 'onGradientSoft' : 'quiet'}
            numberOfLines={2}
          >
            {entry.detail}
          </Text>
        )}
      </Column>
    </>
  );
}

function RowContent({ row }: { row: WidgetRow }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().scheme === 'dark' ? row.darkColor : row.lightColor;
  return (
    <Row>
      <View style={[styles.marker, { backgroundColor }]} />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={1}>
          {row.title}
        </Text>
        {row.detail !== '' && (
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {row.detail}
          </Text>
        )}
      </Column>
      <Text variant="label" color="quiet" align="right" style={styles.rowValue} isTabular>
        {row.value}
      </Text>
    </Row>
  );
}

function ListContent({ entry, icon }: ContentProps): ReactNode {
  if (entry.rows.length === 0) return <SummaryContent entry={entry} icon={icon} />;
  return (
    <>
      <Row gap={6}>
        <Icon name={icon} size={14} color="green" />
        <Column isFlexible>
          <Text variant="label" color="green">
            {entry.heading}
          </Text>
        </Column>
        <Text variant="label" color="quiet">
          {entry.value}
        </Text>
      </Row>
      {entry.rows.slice(0, VISIBLE_ROW_COUNT).map((row, index) => (
        <RowContent key={index} row={row} />
      ))}
    </>
  );
}

/** The widgets as the home screen shows them. They keep the brand colors under any accent. */
export function WidgetGallery({ inputs }: { inputs: TimelineInputs }): ReactNode {
  const { t } = useTranslation();
  const { Gradient } = useRuntime().device;
  const styles = useStyles();
  const now = useNow();
  const isOpening = useIsScreenOpening();
  const getEntry = (kind: WidgetKind): WidgetEntry => buildCurrentEntry(kind, inputs, now);
  const smallWidgetStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  return (
    <Row gap={12} align="stretch" wraps>
      <View role="region" aria-label={t('widgets.kinds.nextClass')} style={smallWidgetStyle}>
        <Gradient colors={themes.light.gradient} style={[styles.widget, styles.square]}>
          <SummaryContent entry={getEntry('nextClass')} icon="notifications" isOnGradient />
        </Gradient>
      </View>
      <View role="region" aria-label={t('widgets.kinds.exams')} style={smallWidgetStyle}>
        <Card style={[styles.widget, styles.square]}>
          {!isOpening && <SummaryContent entry={getEntry('exams')} icon="create-outline" />}
        </Card>
      </View>
      {!isOpening && (
        <>
          <View role="region" aria-label={t('widgets.kinds.today')} style={styles.fullWidth}>
            <Card style={styles.widget}>
              <ListContent entry={getEntry('today')} icon="calendar-outline" />
            </Card>
          </View>
          <View role="region" aria-label={t('widgets.kinds.tasks')} style={styles.fullWidth}>
            <Card style={styles.widget}>
              <ListContent entry={getEntry('tasks')} icon="checkbox-outline" />
            </Card>
          </View>
        </>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  halfWidth: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
  widget: { padding: 16, gap: 8, borderRadius: RADIUS.largeCard },
  square: { flexGrow: 1, minHeight: 164, justifyContent: 'space-between' },
  marker: { width: 4, height: 30, borderRadius: RADIUS.pill },
  rowValue: { maxWidth: '45%' },
}));
