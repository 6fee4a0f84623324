import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { runAction } from '@/shared/design-system/toast';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useUpdateAuditSettings } from '../data/settings';
import type { ThresholdStatus } from '../model/audit';
import { formatThresholdProgress } from '../model/labels';
import { MAX_NAME_LENGTH } from '../model/settings';

const thresholdFormSchema = z.object({
  name: z
    .string()
    .check(z.trim(), z.minLength(1, 'required'), z.maxLength(MAX_NAME_LENGTH, 'tooLong')),
});

function useAddThreshold(): (id: string, name: string) => Promise<void> {
  const updateSettings = useUpdateAuditSettings();
  return (id, name) =>
    updateSettings(({ ownThresholds }) => ({ ownThresholds: [...ownThresholds, { id, name }] }));
}

function NewThresholdSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const addThreshold = useAddThreshold();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(thresholdFormSchema),
    defaultValues: { name: '' },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;

  function saveThreshold(closeSheet: () => void): void {
    runAction(handleSubmit(({ name }) => addThreshold(nanoid(), name).then(closeSheet))());
  }

  return (
    <Sheet title={t('graduation.thresholds.add')} hasUnsavedInput={isDirty} onClose={onClose}>
      {closeSheet => (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('graduation.thresholds.name')}
            placeholder={t('graduation.thresholds.example')}
          />
          <Button
            label={t('common.add')}
            isBusy={isSubmitting || isSubmitSuccessful}
            onPress={() => saveThreshold(closeSheet)}
          />
        </>
      )}
    </Sheet>
  );
}

function ThresholdRow({ threshold }: { threshold: ThresholdStatus }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateAuditSettings();
  const addThreshold = useAddThreshold();
  const { id, isChecked, isOwn } = threshold;
  const name = localizeText(threshold.name);

  function toggleThreshold(): void {
    runAction(
      updateSettings(settings => ({
        isCheckedByThresholdId: { ...settings.isCheckedByThresholdId, [id]: !isChecked },
      })),
    );
  }

  function deleteThreshold(): void {
    runAction(
      updateSettings(({ ownThresholds }) => ({
        ownThresholds: ownThresholds.filter(item => item.id !== id),
      })),
      {
        message: t('graduation.thresholds.deleted'),
        undo: () => addThreshold(id, threshold.name.zh),
      },
    );
  }

  return (
    <ListRow
      role="checkbox"
      isChecked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'accent' : 'quiet'}
        />
      }
      title={name}
      subtitle={formatThresholdProgress(threshold)}
      // An empty element removes the chevron.
      trailing={<></>}
      accessory={
        isOwn && (
          <IconButton
            icon="trash-outline"
            label={t('graduation.thresholds.delete', { name })}
            onPress={deleteThreshold}
          />
        )
      }
      onPress={toggleThreshold}
    />
  );
}

export function ThresholdSection({ thresholds }: { thresholds: ThresholdStatus[] }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title={t('graduation.thresholds.title')}>
      <RowGroup>
        {thresholds.map(threshold => (
          <ThresholdRow key={threshold.id} threshold={threshold} />
        ))}
        <ListRow
          leading={<Icon name="add-circle-outline" size={24} color="accent" />}
          title={t('graduation.thresholds.add')}
          subtitle={t('graduation.thresholds.example')}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && <NewThresholdSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
