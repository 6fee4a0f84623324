import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { Chip } from '@/shared/design-system/Chip';
import { ChoiceSheet } from '@/shared/design-system/ChoiceSheet';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { LANGUAGE_NAMES, resolveLanguage } from '@/shared/i18n/languages';
import { useLanguageChoice } from '@/shared/i18n/useLanguageChoice';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { BrandCard } from '../components/BrandCard';
import { PasswordUseSheet } from '../components/PasswordUseSheet';
import { SignInForm } from '../components/SignInForm';
import { clearOrphanedData } from '../data/session';

export function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const languageChoice = useLanguageChoice();
  const [openSheet, setOpenSheet] = useState<'language' | 'passwordUse' | null>(null);

  useEffect(() => {
    runAction(clearOrphanedData(runtime));
    // Evaluates the Firebase SDK while the student types.
    runAction(runtime.loadFirebase());
  }, [runtime]);

  return (
    <Screen>
      <BrandCard />
      <SignInForm />
      <Column align="center" justify="flex-end" gap={4} style={{ flexGrow: 1, marginBottom: -16 }}>
        <Chip
          icon="language-outline"
          label={LANGUAGE_NAMES[resolveLanguage([i18n.language])]}
          onPress={() => setOpenSheet('language')}
        />
        <Text variant="caption" color="quiet" align="center">
          {t('auth.unofficial')}
        </Text>
        <Button
          variant="link"
          label={t('auth.passwordUse.title')}
          onPress={() => setOpenSheet('passwordUse')}
        />
      </Column>
      {openSheet === 'language' && (
        <ChoiceSheet {...languageChoice} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'passwordUse' && <PasswordUseSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
