import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, Keyboard, KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { PAGE_MARGIN } from '@/shared/design-system/tokens';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { IdentityCheck } from '../components/IdentityCheck';
import type { IconKey } from '../components/Keypad';
import { PasscodeSetup } from '../components/PasscodeSetup';
import { unlockApp } from '../data/lockState';
import { lockSettingsRecord } from '../data/settings';
import { useBiometrics } from '../data/useBiometrics';

/** Prompts once, as soon as the app is in the foreground, and returns the key that prompts again. */
function useBiometricUnlock(): IconKey | undefined {
  const runtime = useRuntime();
  const biometrics = useBiometrics();
  const isEnabled = useRecord(lockSettingsRecord).usesBiometrics && biometrics !== null;

  async function promptForUnlock(): Promise<void> {
    if (await biometrics?.authenticate()) unlockApp(runtime);
  }
  const startPrompt = useEffectEvent(() => runAction(promptForUnlock()));

  useEffect(() => {
    if (!isEnabled) return;
    if (AppState.currentState === 'active') {
      startPrompt();
      return;
    }
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe();
      startPrompt();
    });
    return unsubscribe;
  }, [isEnabled]);

  if (!isEnabled) return undefined;
  return {
    icon: biometrics.icon,
    label: biometrics.label,
    onPress: () => runAction(promptForUnlock()),
  };
}

/** Rendered outside the navigators, so it supplies its own safe area. */
export function LockScreen(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const biometricKey = useBiometricUnlock();
  const [needsNewPasscode, setNeedsNewPasscode] = useState(false);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {needsNewPasscode ? (
              <PasscodeSetup onSaved={() => unlockApp(runtime)} />
            ) : (
              <IdentityCheck
                extraKey={biometricKey}
                onVerified={method =>
                  method === 'passcode' ? unlockApp(runtime) : setNeedsNewPasscode(true)
                }
              />
            )}
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: PAGE_MARGIN,
  },
}));
