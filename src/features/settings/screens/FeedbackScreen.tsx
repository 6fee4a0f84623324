import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { FormTextField, translateFieldError } from '@/shared/design-system/FormTextField';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { SummaryCard } from '@/shared/design-system/SummaryCard';
import { Text } from '@/shared/design-system/Text';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordEntry } from '@/shared/storage/useRecord';
import config from '../config.json';
import {
  buildFeedbackBody,
  feedbackDraftRecord,
  feedbackFormSchema,
  MAX_FEEDBACK_LENGTH,
  sendFeedback,
} from '../data/feedback';

function FeedbackForm({ draft }: { draft: string }): ReactNode {
  const { t } = useTranslation();
  const { device, records } = useRuntime();
  const { isBusy, errorCode, submit } = useSubmission();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(feedbackFormSchema),
    defaultValues: { text: draft },
  });
  // The field is uncontrolled, so a new `key` clears it.
  const [fieldKey, setFieldKey] = useState(0);
  const text = useWatch({ control, name: 'text' });
  const body = buildFeedbackBody(device, text);
  const fieldError = formState.errors.text;
  const hasAddress = config.feedbackAddress !== '';

  useEffect(() => {
    void records.cache(feedbackDraftRecord, text);
  }, [records, text]);

  // The draft outlives sending, because a mail app does not report whether the student cancelled.
  const sendBody = (): Promise<void> => sendFeedback(device, config.feedbackAddress, body);

  function clearDraft(): void {
    reset({ text: '' });
    setFieldKey(fieldKey + 1);
  }

  return (
    <>
      <FormTextField
        key={fieldKey}
        multiline
        control={control}
        name="text"
        label={t('settings.feedback.field')}
        error={
          fieldError?.message === 'tooLong'
            ? t('settings.feedback.tooLong', { maxLength: MAX_FEEDBACK_LENGTH })
            : translateFieldError(fieldError)
        }
      />
      <Section
        title={t('settings.feedback.preview')}
        action={text ? { label: t('common.clear'), onPress: clearDraft } : undefined}
      >
        <Card>
          <Text color="soft">{body}</Text>
        </Card>
      </Section>
      {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
      <Button
        icon={hasAddress ? 'mail-outline' : 'share-outline'}
        label={t(hasAddress ? 'settings.feedback.sendMail' : 'settings.feedback.share')}
        isBusy={isBusy}
        onPress={() => submit(handleSubmit(sendBody))}
      />
    </>
  );
}

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const draftEntry = useRecordEntry(feedbackDraftRecord);
  return (
    <Screen title={t('settings.feedback.title')}>
      <SummaryCard
        icon="chatbubble-ellipses-outline"
        title={t('settings.feedback.heading')}
        message={t('settings.feedback.note')}
      />
      <Deferred>{draftEntry && <FeedbackForm draft={draftEntry.value} />}</Deferred>
    </Screen>
  );
}
