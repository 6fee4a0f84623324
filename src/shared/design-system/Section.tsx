import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';

interface SectionProps {
  title: string;
  /** A short fact at the end of the header. */
  detail?: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Column role="region" aria-label={title} gap={10}>
      <Row justify="space-between">
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {detail ? <Text color="quiet">{detail}</Text> : null}
        {action && (
          <View style={styles.action}>
            <Button variant="link" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  title: { flexShrink: 1 },
  // Keeps the 44-point target without making the header taller.
  action: { marginVertical: -10 },
}));
