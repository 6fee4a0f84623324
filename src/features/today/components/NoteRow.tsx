import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';

/** A quiet row whose text lines up with the course names of the class list. */
export function NoteRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={28} style={styles.row}>
      <Column align="center" style={styles.icon}>
        <Icon name={icon} size={16} color="quiet" />
      </Column>
      <Text variant="caption" color="quiet" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: 16, paddingVertical: 10, backgroundColor: colors.page },
  icon: { width: 42 },
  text: { flex: 1 },
}));
