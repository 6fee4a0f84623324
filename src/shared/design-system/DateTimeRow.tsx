import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/device/types';
import { formatDate } from '../i18n/format';
import { useRuntime } from '../runtime/RuntimeContext';
import { Row } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';

/** A row with the system's date or time picker. Values are in school time. */
export function DateTimeRow(props: Omit<DateTimePickerProps, 'displayValue'>): ReactNode {
  const { DateTimePicker } = useRuntime().device;
  const styles = useStyles();
  const displayValue = props.mode === 'date' ? formatDate(props.value) : props.value;
  return (
    <Row wraps justify="space-between" style={styles.row}>
      <Text variant="strong">{props.label}</Text>
      <DateTimePicker {...props} displayValue={displayValue} />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingHorizontal: 16, paddingVertical: 6, minHeight: 56, alignContent: 'center' },
}));
