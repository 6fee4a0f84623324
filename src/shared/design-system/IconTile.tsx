import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { createStyleCache } from './styleCache';
import { useTheme } from './theme';
import { RADIUS, type Tone } from './tokens';

const METRICS = {
  small: { width: 36, borderRadius: RADIUS.field, iconSize: 19 },
  large: { width: 56, borderRadius: RADIUS.card, iconSize: 24 },
};
const getTileStyle = createStyleCache();

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof METRICS;
}

export function IconTile({ icon, tone = 'accent', size = 'small' }: IconTileProps): ReactNode {
  const { width, borderRadius, iconSize } = METRICS[size];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column
      align="center"
      justify="center"
      style={getTileStyle({ width, height: width, borderRadius, backgroundColor })}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </Column>
  );
}
