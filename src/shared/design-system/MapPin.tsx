import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADIUS, type Tone } from './tokens';

export interface MapPinProps {
  tone: Tone;
  icon?: IconName;
  /** A letter or a count. */
  text?: string;
  caption?: string;
  isFilled?: boolean;
}

/** Its text does not scale, as pins would overlap. Every map has a list with the same content. */
export function MapPin({ tone, icon, text, caption, isFilled }: MapPinProps): ReactNode {
  const styles = useStyles();
  const { ink, tint } = useTheme().tones[tone];
  const color = isFilled ? 'onAccent' : tone;
  return (
    <View collapsable={false} style={styles.target}>
      {icon || text ? (
        <View style={[styles.pin, { backgroundColor: isFilled ? ink : tint, borderColor: ink }]}>
          {icon && <Icon name={icon} size={13} color={color} />}
          {text ? (
            <Text variant="label" color={color} allowFontScaling={false}>
              {text}
            </Text>
          ) : null}
        </View>
      ) : null}
      {caption ? (
        <Text variant="micro" color={tone} numberOfLines={1} allowFontScaling={false}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    minWidth: 24,
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
}));
