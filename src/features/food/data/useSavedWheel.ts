import { FOOD_CATEGORIES } from '@nextbell/contract/campus/food';
import { t } from 'i18next';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { MAX_OPTION_COUNT, MAX_OPTION_LENGTH, type OptionError } from '../model/wheel';
import { wheelOptionsRecord } from './records';

export interface WheelStore {
  options: string[];
  updateOptions: (getNextOptions: (options: string[]) => string[]) => Promise<void>;
}

export function listDefaultOptions(): string[] {
  return FOOD_CATEGORIES.filter(category => category !== 'other').map(category =>
    t(`food.category.${category}`),
  );
}

export function formatOptionError(error: OptionError): string {
  return t(`food.wheel.error.${error}`, {
    limit: error === 'full' ? MAX_OPTION_COUNT : MAX_OPTION_LENGTH,
  });
}

export function useSavedWheel(): WheelStore {
  const { records } = useRuntime();
  return {
    options: useRecord(wheelOptionsRecord) ?? listDefaultOptions(),
    updateOptions: getNextOptions =>
      records.update(wheelOptionsRecord, options =>
        getNextOptions(options ?? listDefaultOptions()),
      ),
  };
}
