import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/design-system/Icon';
import { Row } from '@/shared/design-system/Layout';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';

const CELL_PADDING = 3;

/** Lays `PhotoCell`s out in three columns. */
export function PhotoCells({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wraps gap={0} style={useStyles().cells}>
      {children}
    </Row>
  );
}

interface PhotoCellProps {
  label: string;
  /** Makes the cell a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function PhotoCell({ label, isChecked, onPress, children }: PhotoCellProps): ReactNode {
  const styles = useStyles();
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.frame, isChecked === false && styles.unchecked]}>{children}</View>
      {isCheckbox && (
        <View style={styles.mark}>
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isChecked ? 'accent' : 'quiet'}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  frame: {
    aspectRatio: 1,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  unchecked: { opacity: 0.4 },
  mark: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
