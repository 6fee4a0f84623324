import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { passwordChangeSchema } from '@nextbell/contract/libraryAccount';
import type { Refusal } from '@nextbell/contract/librarySession';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { PasswordField } from '@/shared/design-system/PasswordField';
import { Screen } from '@/shared/design-system/Screen';
import { SummaryCard } from '@/shared/design-system/SummaryCard';
import { showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { WriteFailure } from '../components/WriteFailure';
import { changeLibraryPassword } from '../data/accountActions';
import { formatLibraryError } from '../model/errors';

const passwordFormSchema = z
  .extend(passwordChangeSchema, { repeatedPassword: z.string() })
  .check(
    z.refine(form => form.newPassword === form.repeatedPassword, { path: ['repeatedPassword'] }),
  );

function PasswordForm(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { isBusy, errorCode, submit } = useSubmission();
  const [refusal, setRefusal] = useState<Refusal>(null);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: standardSchemaResolver(passwordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });

  function submitForm(): void {
    setRefusal(null);
    submit(
      handleSubmit(async ({ currentPassword, newPassword }) => {
        const result = await changeLibraryPassword(runtime, { currentPassword, newPassword });
        setRefusal(result);
        if (result) return;
        showToast({ message: t('library.password.changed') });
        if (navigation.isFocused()) navigation.goBack();
      }),
    );
  }

  return (
    <>
      <Card>
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('library.password.current')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={t('library.password.new')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('repeatedPassword')}
        />
        <PasswordField
          control={control}
          name="repeatedPassword"
          label={t('library.password.repeat')}
          error={formState.errors.repeatedPassword && t('library.password.mismatch')}
          onSubmitEditing={submitForm}
        />
      </Card>
      {errorCode && (
        <Banner
          tone="red"
          title={
            errorCode === 'result-unknown'
              ? t('library.password.unconfirmed')
              : formatLibraryError(errorCode)
          }
        />
      )}
      <WriteFailure errorCode={null} refusal={refusal} />
      <Button label={t('library.password.submit')} isBusy={isBusy} onPress={submitForm} />
      <Button
        variant="link"
        label={t('library.openSite')}
        onPress={() => openUrl(runtime.campusData.library.catalogUrl)}
      />
    </>
  );
}

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('library.password.title')}>
      <SummaryCard
        icon="key-outline"
        title={t('library.password.heading')}
        message={t('library.password.message')}
      />
      <Deferred>
        <PasswordForm />
      </Deferred>
    </Screen>
  );
}
