import type { ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column, Row } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Audit } from '../model/audit';

export function GeneralEducationSection({ audit }: { audit: Audit }): ReactNode {
  const { t } = useTranslation();
  if (audit.fields.length === 0) return null;
  return (
    <Section title={t('graduation.generalEducation')}>
      <Card>
        {audit.fields.map(({ field, target, earned, inProgress, trial }) => (
          <Column key={field.id} gap={6}>
            <Row align="flex-start">
              <Column isFlexible>
                <Text variant="strong">{localizeText(field.name)}</Text>
                {inProgress > 0 && (
                  <Footnote>{t('graduation.inProgress', { credits: inProgress })}</Footnote>
                )}
                {trial > 0 && <Footnote>{t('graduation.inTrial', { credits: trial })}</Footnote>}
              </Column>
              <Text color="quiet" isTabular>{`${earned}/${target}`}</Text>
            </Row>
            <ProgressBar
              label={localizeText(field.name)}
              tone={earned >= target ? 'accent' : 'orange'}
              fraction={earned / target}
            />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
