import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';
import type { Tone } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon tile. */
  leading?: ReactNode;
  /** A short current value, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. Must not be interactive; use `accessory` for a second control. */
  trailing?: ReactNode;
  accessory?: ReactNode;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    icon,
    tone,
    leading,
    value,
    trailing,
    accessory,
    role = 'button',
    isChecked,
    onPress,
  } = props;
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const rowStyle = [styles.row, accessory ? styles.rowBeforeAccessory : null];

  const detail = (
    <>
      {value ? (
        <Text color="quiet" style={!isStacked && styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  const content = (
    <>
      {leading}
      {icon && !isStacked && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible gap={2} align="flex-start">
        <Text variant="strong" style={styles.text}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet" style={styles.text}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && detail}
      </Column>
      {!isStacked && detail}
      {onPress && !trailing && !accessory && (
        <Icon name="chevron-forward" size={16} color="quiet" />
      )}
    </>
  );

  const row = onPress ? (
    <Touchable
      role={role}
      aria-checked={isChecked}
      hasHaptics={isChecked !== undefined}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );

  if (!accessory) return row;
  return (
    <Row gap={0} style={styles.withAccessory}>
      {row}
      {accessory}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  rowBeforeAccessory: { flex: 1, paddingRight: 0 },
  text: { alignSelf: 'stretch' },
  value: { maxWidth: '50%', textAlign: 'right' },
  withAccessory: { paddingRight: 4 },
}));
