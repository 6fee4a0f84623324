import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { createStyles, useTheme } from './theme';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const { colors, gradient, text } = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <View style={styles.switch}>
          <Switch
            aria-label={rowProps.title}
            value={isChecked}
            onValueChange={onChange}
            thumbColor={text.onGradient}
            trackColor={{ false: colors.border, true: gradient[0] }}
          />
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

const useStyles = createStyles(() => ({ switch: { padding: 12 } }));
