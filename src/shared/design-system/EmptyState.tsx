import type { ReactNode } from 'react';
import { Button, type Action } from './Button';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';
import type { Tone } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  /** Rows below the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <RowGroup>
      <Column align="center" gap={12} style={styles.content}>
        <IconTile icon={icon} tone={tone} size="large" />
        <Column gap={4} style={styles.text}>
          <Text role="heading" variant="headline" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="quiet" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
        {action && <Button variant="secondary" {...action} />}
      </Column>
      {children}
    </RowGroup>
  );
}

const useStyles = createStyles(() => ({
  content: { padding: 24 },
  text: { alignSelf: 'stretch' },
}));
