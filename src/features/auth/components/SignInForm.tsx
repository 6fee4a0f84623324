import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ErrorCode } from '@nextbell/contract';
import { credentialsSchema, optionalPasswordSchema } from '@nextbell/contract/auth';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';
import { accountRecord } from '@/shared/api/account';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Column, Row } from '@/shared/design-system/Layout';
import { PasswordField } from '@/shared/design-system/PasswordField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { signIn } from '../data/session';

const signInFormSchema = z.extend(credentialsSchema, { libraryPassword: optionalPasswordSchema });

function SignInError({ code, message }: { code: ErrorCode; message?: string }): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const openUrl = useOpenUrl();
  const openSiteAction = {
    label: t('common.openSchoolSite'),
    onPress: () => openUrl(campusData.links.sis),
  };
  return (
    <Banner
      tone="red"
      title={t(`errors.${code}`)}
      message={message}
      action={code === 'password-change-required' ? openSiteAction : undefined}
    />
  );
}

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const rejectedAccount = useRecord(accountRecord);
  const { isBusy, errorCode, submit } = useSubmission();
  const [hasLibraryField, setHasLibraryField] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: standardSchemaResolver(signInFormSchema),
    defaultValues: {
      studentId: rejectedAccount?.studentId ?? '',
      password: '',
      libraryPassword: '',
    },
  });

  function submitForm(): void {
    Keyboard.dismiss();
    submit(
      handleSubmit(({ libraryPassword, ...credentials }) =>
        signIn(runtime, credentials, libraryPassword),
      ),
    );
  }

  return (
    <Column gap={16}>
      <FormTextField
        control={control}
        name="studentId"
        icon="person-outline"
        label={t('auth.studentId')}
        autoCapitalize="characters"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      {hasLibraryField ? (
        <PasswordField
          control={control}
          name="libraryPassword"
          icon="library-outline"
          label={t('auth.libraryPassword')}
          autoFocus
          onSubmitEditing={submitForm}
        />
      ) : (
        <Row style={{ marginVertical: -8 }}>
          <Button
            variant="link"
            icon="add"
            label={t('auth.libraryPassword')}
            onPress={() => setHasLibraryField(true)}
          />
        </Row>
      )}
      {errorCode && <SignInError code={errorCode} />}
      {rejectedAccount?.rejection && formState.submitCount === 0 && (
        <SignInError code={rejectedAccount.rejection} message={t('auth.rejected')} />
      )}
      <Button label={t('auth.signIn')} isBusy={isBusy} onPress={submitForm} />
    </Column>
  );
}
