import type { Job } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { Column } from '@/shared/design-system/Layout';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TranslatedText } from '@/shared/translation/TranslatedText';

export function JobHeading({
  job,
  variant,
}: {
  job: Job;
  variant: 'title' | 'section';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={2}>
      <TranslatedText variant={variant}>{job.title}</TranslatedText>
      <TranslatedText color="quiet">
        {joinDetails(
          job.employer ?? localizeText(job.source),
          job.kind && t(`jobs.kind.${job.kind}`),
        )}
      </TranslatedText>
    </Column>
  );
}
