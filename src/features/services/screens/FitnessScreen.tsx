import {
  FITNESS_AGES,
  FITNESS_TESTS,
  SEXES,
  type FitnessTest,
} from '@nextbell/contract/campus/fitnessNorms';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { Footnote } from '@/shared/design-system/Footnote';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { FitnessTestCard } from '../components/FitnessTestCard';
import { fitnessInputsRecord } from '../data/records';
import { findLowestBand, listBands } from '../model/fitness';

export function FitnessScreen(): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const inputs = useRecordEntry(fitnessInputsRecord)?.value;
  const bands = inputs ? listBands(inputs) : [];
  const lowestBand = findLowestBand(bands);

  function saveResult(test: FitnessTest, text: string): Promise<void> {
    return records.update(fitnessInputsRecord, saved => ({
      ...saved,
      results: { ...saved.results, [test]: text },
    }));
  }

  return (
    <Screen title={t('services.fitness.title')}>
      <GradientCard role="region" aria-label={t('services.fitness.title')}>
        <Row gap={16}>
          <Icon name="medal-outline" size={40} color="onGradient" />
          <Column isFlexible>
            <Text variant="title" color="onGradient">
              {t(lowestBand ? `services.fitness.band.${lowestBand}` : 'services.fitness.empty')}
            </Text>
            <Text color="onGradientSoft">
              {lowestBand
                ? t('services.fitness.lowestBand', { count: bands.length })
                : t('services.fitness.summary')}
            </Text>
          </Column>
        </Row>
      </GradientCard>
      {inputs && (
        <Deferred>
          <Column gap={12}>
            <Segments
              label={t('services.fitness.sex.label')}
              options={SEXES.map(value => ({ value, label: t(`services.fitness.sex.${value}`) }))}
              value={inputs.sex}
              onChange={sex => runAction(records.patch(fitnessInputsRecord, { sex }))}
            />
            <RowGroup>
              <ChoiceRow
                label={t('services.fitness.age')}
                options={FITNESS_AGES.map(value => ({ value, label: String(value) }))}
                value={inputs.age}
                onChange={age => runAction(records.patch(fitnessInputsRecord, { age }))}
              />
            </RowGroup>
            {FITNESS_TESTS.map(test => (
              <FitnessTestCard
                key={test}
                test={test}
                inputs={inputs}
                onChange={text => runAction(saveResult(test, text))}
              />
            ))}
          </Column>
          <Footnote>{t('services.fitness.note')}</Footnote>
        </Deferred>
      )}
    </Screen>
  );
}
