import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { FormTextField, translateFieldError } from '@/shared/design-system/FormTextField';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { FieldError } from '@/shared/design-system/TextField';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import config from '../config.json';
import {
  buildFeedbackBody,
  feedbackFormSchema,
  MAX_FEEDBACK_LENGTH,
  sendFeedback,
} from '../data/feedback';

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { isBusy, errorCode, submit } = useSubmission();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(feedbackFormSchema),
    defaultValues: { text: '' },
  });
  const body = buildFeedbackBody(device, useWatch({ control, name: 'text' }));
  const fieldError = formState.errors.text;
  const hasAddress = config.feedbackAddress !== '';

  return (
    <Screen title={t('settings.feedback.title')}>
      <FormTextField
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
      <Section title={t('settings.feedback.preview')}>
        <Card>
          <Text color="soft">{body}</Text>
        </Card>
        <Footnote>{t('settings.feedback.note')}</Footnote>
      </Section>
      {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
      <Button
        icon={hasAddress ? 'mail-outline' : 'share-outline'}
        label={t(hasAddress ? 'settings.feedback.sendMail' : 'settings.feedback.share')}
        isBusy={isBusy}
        onPress={() =>
          submit(handleSubmit(() => sendFeedback(device, config.feedbackAddress, body)))
        }
      />
    </Screen>
  );
}
