import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { RADIUS, type Tone } from './tokens';

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

export function Banner({
  title,
  message,
  icon = 'alert-circle-outline',
  tone = 'neutral',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      gap={12}
      align="flex-start"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} />
      <Column isFlexible gap={2}>
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="soft">
            {message}
          </Text>
        ) : null}
        {action && (
          <View style={styles.action}>
            <Button variant="link" {...action} />
          </View>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  banner: { borderRadius: RADIUS.card, paddingHorizontal: 16, paddingVertical: 12 },
  action: { alignItems: 'flex-start', marginTop: -6, marginBottom: -10 },
}));
