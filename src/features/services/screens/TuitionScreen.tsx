import type { TuitionRate } from '@nextbell/contract/campus/places';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/shared/design-system/Chip';
import { Footnote } from '@/shared/design-system/Footnote';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { TextField } from '@/shared/design-system/TextField';
import { runAction } from '@/shared/design-system/toast';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { tuitionInputsRecord } from '../data/records';
import { formatAmount } from '../model/formatAmount';
import {
  calculateTuition,
  FIRST_BILL_FIELDS,
  parseTuitionField,
  SECOND_BILL_FIELDS,
  type TuitionField,
  type TuitionInputs,
} from '../model/tuition';

function TotalCard({ inputs }: { inputs: TuitionInputs }): ReactNode {
  const { t } = useTranslation();
  const bills = calculateTuition(inputs);
  const formatBill = (amount?: number): string =>
    amount === undefined ? '–' : formatAmount(amount);
  return (
    <GradientCard role="region" aria-label={t('services.tuition.total')}>
      <Column>
        <Text color="onGradientSoft">
          {t(bills ? 'services.tuition.total' : 'services.tuition.checkFields')}
        </Text>
        <Text variant="display" color="onGradient" isTabular>
          {formatBill(bills?.total)}
        </Text>
      </Column>
      <GradientStats
        stats={[
          { label: t('services.tuition.firstBill'), value: formatBill(bills?.firstBill) },
          { label: t('services.tuition.secondBill'), value: formatBill(bills?.secondBill) },
        ]}
      />
    </GradientCard>
  );
}

function BillField({ field, text }: { field: TuitionField; text: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  // On a phone a new `defaultValue` replaces the typed text, and the stored `text` lags behind it.
  const [initialText] = useState(text);
  const isValid = parseTuitionField(field, text) !== null;
  const errorKey = field === 'credits' ? 'invalidCredits' : 'invalidAmount';
  return (
    <TextField
      label={t(`services.tuition.field.${field}`)}
      inputMode={field === 'credits' ? 'decimal' : 'numeric'}
      placeholder="0"
      defaultValue={initialText}
      error={isValid ? undefined : t(`services.tuition.${errorKey}`)}
      onChangeText={typedText =>
        runAction(records.patch(tuitionInputsRecord, { [field]: typedText }))
      }
    />
  );
}

interface BillFieldsProps {
  title: string;
  fields: readonly TuitionField[];
  inputs: TuitionInputs;
}

function BillFields({ title, fields, inputs }: BillFieldsProps): ReactNode {
  const minWidth = useIsLargeText() ? '100%' : '40%';
  return (
    <Section title={title}>
      <Row wraps gap={12} align="flex-start">
        {fields.map(field => (
          <Column key={field} isFlexible style={{ minWidth }}>
            <BillField field={field} text={inputs[field]} />
          </Column>
        ))}
      </Row>
    </Section>
  );
}

export function TuitionScreen(): ReactNode {
  const { t } = useTranslation();
  const { campusData, records } = useRuntime();
  const inputs = useRecordEntry(tuitionInputsRecord)?.value;
  // The fields are uncontrolled, so they must remount to show a preset's values.
  const [formKey, setFormKey] = useState(0);
  const { tuitionRates } = campusData.places;

  async function applyRate({ tuition, fees, creditFee }: TuitionRate): Promise<void> {
    await records.patch(tuitionInputsRecord, {
      tuition: String(tuition),
      fees: String(fees),
      creditFee: String(creditFee),
    });
    setFormKey(key => key + 1);
  }

  return (
    <Screen title={t('services.tuition.title')}>
      <TotalCard inputs={inputs ?? {}} />
      <Deferred>
        {tuitionRates.length > 0 ? (
          <Section title={t('services.tuition.presets')}>
            <Row wraps style={{ rowGap: 0 }}>
              {tuitionRates.map(rate => (
                <Chip
                  key={rate.name.zh}
                  label={localizeText(rate.name)}
                  onPress={() => runAction(applyRate(rate))}
                />
              ))}
            </Row>
          </Section>
        ) : (
          <Text color="soft">{t('services.tuition.noPresets')}</Text>
        )}
        {inputs && (
          <Column key={formKey} gap={20}>
            <BillFields
              title={t('services.tuition.firstBill')}
              fields={FIRST_BILL_FIELDS}
              inputs={inputs}
            />
            <BillFields
              title={t('services.tuition.secondBill')}
              fields={SECOND_BILL_FIELDS}
              inputs={inputs}
            />
          </Column>
        )}
        <Footnote>{t('services.tuition.note')}</Footnote>
      </Deferred>
    </Screen>
  );
}
