import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { useIsScreenOpening } from '../runtime/ScreenOpening';
import { Placeholder } from './Reserved';
import { resolveColor, useTheme } from './theme';
import type { ForegroundColor } from './tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the enclosing control or the adjacent text supplies the accessible name. */
export function Icon({ name, size = 20, color = 'soft' }: IconProps): ReactNode {
  const theme = useTheme();
  if (useIsScreenOpening()) return <Placeholder width={size} height={size} />;
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(theme, color)} />;
}
