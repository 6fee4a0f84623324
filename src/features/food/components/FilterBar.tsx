import { FOOD_CATEGORIES, PRICE_LEVELS } from '@nextbell/contract/campus/food';
import { memo, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { setMembership } from '@/shared/collections';
import { Chip, ChipRow } from '@/shared/design-system/Chip';
import { ChoiceChip } from '@/shared/design-system/ChoiceChip';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatPriceLevel } from '../model/categories';
import { FILTER_FLAGS, type FoodFilters } from '../model/filters';

interface FilterBarProps {
  filters: FoodFilters;
  onChange: Dispatch<SetStateAction<FoodFilters>>;
}

const ChoiceChips = memo(function ChoiceChips({
  category,
  maxPriceLevel,
  onChange,
}: Pick<FoodFilters, 'category' | 'maxPriceLevel'> & Pick<FilterBarProps, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceChip
        label={t('food.filter.category')}
        options={FOOD_CATEGORIES.map(value => ({ value, label: t(`food.category.${value}`) }))}
        value={category}
        onChange={value => onChange(filters => ({ ...filters, category: value }))}
      />
      <ChoiceChip
        label={t('food.filter.price')}
        options={PRICE_LEVELS.map(value => ({
          value,
          label: t('food.filter.maxPrice', { price: formatPriceLevel(value) }),
        }))}
        value={maxPriceLevel}
        onChange={value => onChange(filters => ({ ...filters, maxPriceLevel: value }))}
      />
    </>
  );
});

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [openNowChip, ...otherChips] = FILTER_FLAGS.map(flag => {
    const isSelected = filters.flags.includes(flag);
    return (
      <Chip
        key={flag}
        role="checkbox"
        label={t(`food.filter.${flag}`)}
        isSelected={isSelected}
        onPress={() =>
          onChange({ ...filters, flags: setMembership(filters.flags, flag, !isSelected) })
        }
      />
    );
  });

  return (
    <ChipRow>
      {openNowChip}
      <ChoiceChips
        category={filters.category}
        maxPriceLevel={filters.maxPriceLevel}
        onChange={onChange}
      />
      {otherChips}
    </ChipRow>
  );
}
