import { useState, type ReactNode } from 'react';
import { joinDetails } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';
import { Chip, type ChoiceProps } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';

/** Shows its label until a value is selected. Null selects all values. */
export function ChoiceChip<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value | null>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        role="checkbox"
        icon="chevron-down"
        label={selectedLabel ?? label}
        accessibilityLabel={joinDetails(label, selectedLabel)}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
