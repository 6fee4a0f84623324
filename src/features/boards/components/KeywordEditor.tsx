import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { runAction, showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { RecordDefinition } from '@/shared/storage/record';
import { useRecord } from '@/shared/storage/useRecord';
import {
  addKeywords,
  keywordInputSchema,
  MAX_KEYWORD_COUNT,
  type Keyword,
} from '../model/keywords';
import { NotificationsOffBanner } from './NotificationsOffBanner';

const formSchema = z.object({ input: keywordInputSchema });

export interface KeywordEditorProps {
  title: string;
  placeholder: string;
  record: RecordDefinition<Keyword[]>;
  onClose: () => void;
}

export function KeywordEditor({
  title,
  placeholder,
  record,
  onClose,
}: KeywordEditorProps): ReactNode {
  const { t } = useTranslation();
  const { device, records } = useRuntime();
  const keywords = useRecord(record);
  // The field is uncontrolled, so a new key clears it.
  const [fieldKey, setFieldKey] = useState(0);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { input: '' },
  });

  const submitForm = handleSubmit(async ({ input }) => {
    const now = device.clock.getNow();
    if (addKeywords(keywords, input, now).length > MAX_KEYWORD_COUNT) {
      showToast({ message: t('news.keywords.limit', { limit: MAX_KEYWORD_COUNT }), isError: true });
      return;
    }
    await device.notifier.requestPermission();
    await records.update(record, current => addKeywords(current, input, now));
    reset();
    setFieldKey(key => key + 1);
  });

  function removeKeyword({ text, addedAt }: Keyword): void {
    runAction(
      records.update(record, current => current.filter(keyword => keyword.text !== text)),
      {
        message: t('news.removed'),
        undo: () => records.update(record, current => addKeywords(current, text, addedAt)),
      },
    );
  }

  return (
    <Sheet title={title} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <Text color="soft">{t('news.keywords.hint')}</Text>
      {keywords.length > 0 && (
        <>
          <NotificationsOffBanner />
          <RowGroup>
            {keywords.map(keyword => (
              <ListRow
                key={keyword.text}
                icon="notifications-outline"
                title={keyword.text}
                accessory={
                  <IconButton
                    icon="close"
                    color="quiet"
                    label={t('news.remove', { title: keyword.text })}
                    onPress={() => removeKeyword(keyword)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <FormTextField
        key={fieldKey}
        control={control}
        name="input"
        label={t('news.keywords.label')}
        placeholder={placeholder}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => runAction(submitForm())}
      />
      <Button
        label={t('common.add')}
        isBusy={formState.isSubmitting}
        onPress={() => runAction(submitForm())}
      />
    </Sheet>
  );
}
