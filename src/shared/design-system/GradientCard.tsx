import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';
import { createStyles, useTheme } from './theme';
import { RADIUS, RAISED_SHADOW } from './tokens';

export function GradientCard({ children, style, ...props }: ViewProps): ReactNode {
  const { Gradient } = useRuntime().device;
  const { gradient } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.shadow} {...props}>
      <Gradient colors={gradient} style={[styles.content, style]}>
        {children}
      </Gradient>
    </View>
  );
}

const useStyles = createStyles(() => ({
  shadow: { borderRadius: RADIUS.largeCard, boxShadow: RAISED_SHADOW },
  content: { borderRadius: RADIUS.largeCard, padding: 20, gap: 12 },
}));
