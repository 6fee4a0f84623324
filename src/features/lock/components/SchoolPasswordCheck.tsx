import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { credentialsSchema } from '@nextbell/contract/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/shared/design-system/Button';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column } from '@/shared/design-system/Layout';
import { PasswordField } from '@/shared/design-system/PasswordField';
import { Text } from '@/shared/design-system/Text';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { verifySchoolPassword } from '../data/passcode';
import { useAttempts } from '../data/useAttempts';

const passwordFormSchema = z.pick(credentialsSchema, { password: true });

interface SchoolPasswordCheckProps {
  onAccepted: () => void;
  onCancel: () => void;
}

export function SchoolPasswordCheck({ onAccepted, onCancel }: SchoolPasswordCheckProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { errorMessage, submitAttempt } = useAttempts('lock.reset.wrongPassword', onAccepted);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) =>
    submitAttempt(() => verifySchoolPassword(runtime, password)),
  );

  return (
    <Column gap={16}>
      <Column align="center" gap={12}>
        <IconTile size="large" icon="key-outline" />
        <Text role="heading" variant="title" align="center">
          {t('lock.reset.title')}
        </Text>
        <Text color="soft" align="center">
          {t('lock.reset.hint')}
        </Text>
      </Column>
      <PasswordField
        control={control}
        name="password"
        label={t('lock.reset.password')}
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <FieldError message={errorMessage} />
      <Column gap={4}>
        <Button label={t('lock.next')} onPress={() => void submitForm()} />
        <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
      </Column>
    </Column>
  );
}
