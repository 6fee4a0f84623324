import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';
import { CARD_SHADOW, RADIUS } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card without padding that draws a hairline between its children. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 12 },
  divider: { borderTopWidth: 1, borderColor: colors.line },
}));
