import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { createStyles } from './theme';
import { RADIUS } from './tokens';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the switch, because the system control alone is smaller than 44 points. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

export function CheckRow({
  isChecked,
  onChange,
  role = 'checkbox',
  ...rowProps
}: ToggleRowProps & { role?: 'checkbox' | 'radio' }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role={role}
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'accent' : 'quiet'}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors, text, tones }) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: tones.accent.ink },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: text.onGradient },
  checkedThumb: { backgroundColor: text.onAccent },
}));
