import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/shared/design-system/Button';
import { Footnote } from '@/shared/design-system/Footnote';
import { PasswordField } from '@/shared/design-system/PasswordField';
import { Sheet } from '@/shared/design-system/Sheet';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** The limit of `NEHotspotEAPSettings.password`. */
const MAX_PASSWORD_LENGTH = 64;

const passwordFormSchema = z.object({
  password: z
    .string()
    .check(z.minLength(1, 'required'), z.maxLength(MAX_PASSWORD_LENGTH, 'tooLong')),
});

interface PasswordSheetProps {
  ssid: string;
  onSubmit: (password: string) => void;
  onClose: () => void;
}

export function PasswordSheet({ ssid, onSubmit, onClose }: PasswordSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => {
    onClose();
    onSubmit(password);
  });

  return (
    <Sheet title={ssid} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <PasswordField
        control={control}
        name="password"
        label={t('wifi.password')}
        onSubmitEditing={() => runAction(submitForm())}
      />
      <Footnote>{t('wifi.passwordUse')}</Footnote>
      <Button label={t('wifi.setUp')} onPress={() => runAction(submitForm())} />
    </Sheet>
  );
}
