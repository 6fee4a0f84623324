import { useState, type ReactNode } from 'react';
import { RowGroup } from './Card';
import type { ChoiceProps } from './Chip';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { CheckRow } from './ToggleRows';

export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      {closeSheet => (
        <RowGroup role="radiogroup" aria-label={label}>
          {options.map(option => (
            <CheckRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              isChecked={option.value === value}
              onChange={() => {
                onChange(option.value);
                closeSheet();
              }}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

type ChoiceRowProps<Value> = ChoiceProps<Value> & Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'>;

/** A row that shows the current value and opens a `ChoiceSheet`. */
export function ChoiceRow<Value>({
  icon,
  tone,
  subtitle,
  ...choice
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choice.options.find(option => option.value === choice.value)?.label;
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={choice.label}
        subtitle={subtitle}
        value={selectedLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
