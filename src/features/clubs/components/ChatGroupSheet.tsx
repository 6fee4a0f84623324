import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/shared/design-system/Button';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Sheet } from '@/shared/design-system/Sheet';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { chatGroupSchema, type ChatGroup } from '../model/chatGroup';

interface ChatGroupSheetProps {
  onSave: (group: ChatGroup) => Promise<void>;
  onClose: () => void;
}

export function ChatGroupSheet({ onSave, onClose }: ChatGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(chatGroupSchema),
    defaultValues: { name: '', url: '' },
  });
  const { errors, isDirty, isSubmitting } = formState;

  function submitForm(closeSheet: () => void): void {
    runAction(handleSubmit(group => onSave(group).then(closeSheet))());
  }

  return (
    <Sheet title={t('clubs.chat.add')} hasUnsavedInput={isDirty} onClose={onClose}>
      {closeSheet => (
        <>
          <FormTextField control={control} name="name" label={t('clubs.chat.name')} />
          <FormTextField
            control={control}
            name="url"
            label={t('clubs.chat.link')}
            error={errors.url && t('clubs.chat.invalidLink')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            label={t('common.save')}
            isBusy={isSubmitting}
            onPress={() => submitForm(closeSheet)}
          />
        </>
      )}
    </Sheet>
  );
}
