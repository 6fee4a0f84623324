import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { dismissToast, runAction, useToastStore, type Toast } from './toast';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADIUS, RAISED_SHADOW } from './tokens';

function ToastCard({ toast: { message, isError, undo } }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function handlePress(): void {
    dismissToast();
    if (undo) runAction(undo());
  }

  return (
    <Row
      role={isError ? 'alert' : 'status'}
      gap={12}
      style={[styles.card, isError && styles.error]}
    >
      <Text variant="strong" color={isError ? 'red' : 'main'} style={styles.message}>
        {message}
      </Text>
      <Button
        variant="link"
        label={undo ? t('common.undo') : t('common.dismiss')}
        onPress={handlePress}
      />
    </Row>
  );
}

export function ToastHost({ bottomInset }: { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const hostId = useId();
  const toast = useToastStore(state => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useFocusEffect(
    useCallback(() => {
      useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () =>
        useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter(id => id !== hostId) }));
    }, [hostId]),
  );

  if (!toast) return null;
  return (
    <View style={[styles.host, { bottom: bottomInset + PAGE_MARGIN }]}>
      <ToastCard toast={toast} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  host: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: RAISED_SHADOW,
  },
  error: { backgroundColor: tones.red.tint, borderColor: tones.red.ink },
  message: { flex: 1, paddingVertical: 8 },
}));
