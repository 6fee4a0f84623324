import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { credentialsSchema } from '@nextbell/contract/auth';
import type { LibrarySystem } from '@nextbell/contract/librarySession';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { refreshActiveQueries } from '@/shared/api/queryClient';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Column } from '@/shared/design-system/Layout';
import { PasswordField } from '@/shared/design-system/PasswordField';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { getLibraryClient } from '../data/LibraryClient';
import { formatLibraryError } from '../model/errors';

const loginFormSchema = z.pick(credentialsSchema, { password: true });

interface LoginFormProps {
  system: LibrarySystem;
  onSuccess?: () => void;
}

export function LoginForm({ system, onSuccess }: LoginFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isBusy, errorCode, submit } = useSubmission();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(loginFormSchema),
    defaultValues: { password: '' },
  });

  async function logIn({ password }: { password: string }): Promise<void> {
    await getLibraryClient(runtime).logIn(system, password);
    await refreshActiveQueries(runtime);
    onSuccess?.();
  }
  const submitForm = (): void => submit(handleSubmit(logIn));

  return (
    <Column gap={16}>
      <Text color="soft">{t('library.login.message')}</Text>
      <PasswordField
        control={control}
        name="password"
        label={t('library.login.password')}
        onSubmitEditing={submitForm}
      />
      {errorCode && <Banner tone="red" title={formatLibraryError(errorCode)} />}
      <Button label={t('library.login.connect')} isBusy={isBusy} onPress={submitForm} />
    </Column>
  );
}
