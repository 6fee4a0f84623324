import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import type { DestinationLink } from '@/shared/navigation/link';
import { useIsOpenInDetail } from '@/shared/navigation/SelectableRow';

interface PostCardProps {
  header: ReactNode;
  /** An icon button in the top corner, beside `header`. */
  accessory: ReactNode;
  /** The card is outlined while this is open in the detail pane. */
  link?: DestinationLink;
  onPress: () => void;
  children?: ReactNode;
}

/** A pressable card in a virtualized list. */
export function PostCard({ header, accessory, link, onPress, children }: PostCardProps): ReactNode {
  const styles = useStyles();
  const isSelected = useIsOpenInDetail(link);
  return (
    <View style={styles.item}>
      <Touchable onPress={onPress}>
        <Card style={isSelected && styles.selected}>
          <View style={styles.header}>{header}</View>
          {children}
        </Card>
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  selected: { borderColor: tones.accent.ink },
  item: { paddingBottom: 12 },
  header: { paddingRight: 32 },
  // A sibling of the card, because screen readers cannot reach a button nested in another.
  accessory: { position: 'absolute', top: 6, right: 4 },
}));
