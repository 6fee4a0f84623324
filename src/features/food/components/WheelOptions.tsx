import type { FoodPlace } from '@nextbell/contract/campus/food';
import { shuffle } from 'es-toolkit/array';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useSchedule } from '@/features/schedule';
import { setMembership } from '@/shared/collections';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { IconButton } from '@/shared/design-system/IconButton';
import { Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { TextField } from '@/shared/design-system/TextField';
import { runAction } from '@/shared/design-system/toast';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { useFavouritePlaces, useFoodPlaces } from '../data/places';
import { formatOptionError, listDefaultOptions, type WheelStore } from '../data/useSavedWheel';
import { getStatusReader, isOpen } from '../model/openingHours';
import {
  cleanOption,
  cleanOptions,
  MIN_OPTION_COUNT,
  validateOption,
  type OptionError,
} from '../model/wheel';

const NEARBY_PLACE_COUNT = 10;

function listNames(places: FoodPlace[]): string[] {
  return places.map(place => localizeText(place.name));
}

function Presets({ onSelect }: { onSelect: (options: string[]) => void }): ReactNode {
  const { t } = useTranslation();
  const places = useFoodPlaces(useCampusChoice(useSchedule()).value);
  const { isFavourite } = useFavouritePlaces();
  const getStatus = getStatusReader(useNow());
  const presets = [
    {
      label: t('food.filter.favourites'),
      names: listNames(places.filter(({ id }) => isFavourite(id))),
    },
    {
      label: t('food.filter.openNow'),
      names: listNames(places.filter(({ hours }) => isOpen(getStatus(hours)))),
    },
    { label: t('food.wheel.nearby'), names: listNames(places.slice(0, NEARBY_PLACE_COUNT)) },
    { label: t('food.wheel.categories'), names: listDefaultOptions() },
  ].filter(({ names }) => names.length >= MIN_OPTION_COUNT);

  return (
    <Section title={t('food.wheel.presets')}>
      <Row wraps style={{ rowGap: 0 }}>
        {presets.map(({ label, names }) => (
          // Shuffled, so that every place has the same chance when the wheel cannot hold them all.
          <Chip key={label} label={label} onPress={() => onSelect(cleanOptions(shuffle(names)))} />
        ))}
      </Row>
    </Section>
  );
}

function OptionField({ options, updateOptions }: WheelStore): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<OptionError | null>(null);

  async function addOption(): Promise<void> {
    const option = cleanOption(text);
    const optionError = validateOption(options, option);
    setError(optionError);
    if (optionError) return;
    await updateOptions(current => cleanOptions([option, ...current]));
    inputRef.current?.clear();
    setText('');
  }

  return (
    <TextField
      ref={inputRef}
      isLabelHidden
      label={t('food.wheel.newOption')}
      placeholder={t('food.wheel.newOption')}
      submitBehavior="submit"
      error={error ? formatOptionError(error) : undefined}
      accessory={
        <IconButton
          icon="add-circle"
          color="accent"
          label={t('common.add')}
          onPress={() => runAction(addOption())}
        />
      }
      onChangeText={newText => {
        setText(newText);
        setError(null);
      }}
      onSubmitEditing={() => runAction(addOption())}
    />
  );
}

export function WheelOptions({ options, updateOptions }: WheelStore): ReactNode {
  const { t } = useTranslation();

  function updateWithUndo(getNextOptions: (options: string[]) => string[]): void {
    runAction(updateOptions(getNextOptions), {
      message: t('food.wheel.changed'),
      undo: () => updateOptions(() => options),
    });
  }

  return (
    <>
      <Presets onSelect={presetOptions => updateWithUndo(() => presetOptions)} />
      <Section
        title={t('food.wheel.options')}
        action={
          options.length > 0
            ? { label: t('common.clear'), onPress: () => updateWithUndo(() => []) }
            : undefined
        }
      >
        <OptionField options={options} updateOptions={updateOptions} />
        {options.length > 0 && (
          <RowGroup>
            {options.map(option => (
              <ListRow
                key={option}
                title={option}
                accessory={
                  <IconButton
                    icon="close"
                    label={t('food.wheel.remove', { option })}
                    onPress={() => updateWithUndo(current => setMembership(current, option, false))}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}
