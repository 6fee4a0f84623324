import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import type { CodeFormat } from '@/device/scanning';
import type { Unsubscribe } from '@/device/types';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { RADIUS, themes } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useCameraPermission } from './useCameraPermission';

/** The same code is reported again only after it has been out of view for this long. */
const REPEAT_DELAY_MS = 2000;

interface ScannerProps {
  format: CodeFormat;
  /** Tells the student what to point the camera at. */
  hint: string;
  isPaused?: boolean;
  onScan: (text: string) => void;
}

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A viewfinder card, with the states for a denied permission and a failed camera. */
export function Scanner({ format, hint, isPaused = false, onScan }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const { CodeCamera, clock, system } = useRuntime().device;
  const styles = useStyles();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const [hasFailed, setHasFailed] = useState(false);
  const lastCodeRef = useRef({ text: '', detectedAt: 0 });

  function handleCode(text: string): void {
    const lastCode = lastCodeRef.current;
    const now = clock.getNow();
    lastCodeRef.current = { text, detectedAt: now };
    if (text === lastCode.text && now - lastCode.detectedAt < REPEAT_DELAY_MS) return;
    system.playHaptic();
    onScan(text);
  }

  if (permission === 'denied') {
    return (
      <EmptyState
        icon="camera-outline"
        tone="orange"
        title={t('scanner.deniedTitle')}
        message={t('scanner.deniedMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => runAction(system.openAppSettings()),
        }}
      />
    );
  }
  if (permission === 'unavailable' || hasFailed) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="neutral"
        title={t('scanner.unavailableTitle')}
        message={t('scanner.unavailableMessage')}
        action={
          hasFailed ? { label: t('common.retry'), onPress: () => setHasFailed(false) } : undefined
        }
      />
    );
  }
  return (
    <Column gap={12}>
      <View style={styles.preview}>
        {permission === 'granted' && (
          <CodeCamera
            format={format}
            isActive={isFocused && !isInBackground && !isPaused}
            onCode={handleCode}
            onError={() => setHasFailed(true)}
          />
        )}
        <View style={[styles.target, format === 'qr' ? styles.qrTarget : styles.barcodeTarget]} />
      </View>
      <Text color="soft" align="center">
        {hint}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ text }) => ({
  preview: {
    height: 320,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.largeCard,
    backgroundColor: themes.dark.colors.card,
    overflow: 'hidden',
  },
  target: {
    borderWidth: 3,
    borderColor: text.onGradient,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  qrTarget: { width: 220, height: 220 },
  barcodeTarget: { width: 250, height: 140 },
}));
