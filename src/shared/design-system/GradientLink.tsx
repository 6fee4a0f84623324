import type { ReactNode } from 'react';
import { GradientCard } from './GradientCard';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface GradientLinkProps {
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

/** A large card that opens a screen's most likely next step. */
export function GradientLink({ icon, title, message, onPress }: GradientLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable hasHaptics onPress={onPress}>
      <GradientCard style={styles.row}>
        <Icon name={icon} size={40} color="onGradient" />
        <Column isFlexible>
          <Text variant="headline" color="onGradient">
            {title}
          </Text>
          <Text color="onGradientSoft">{message}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onGradient" />
      </GradientCard>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
}));
