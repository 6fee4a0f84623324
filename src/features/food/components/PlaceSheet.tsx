import type { FoodPlace } from '@nextbell/contract/campus/food';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CampusMap } from '@/features/map';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { runAction, showToast } from '@/shared/design-system/toast';
import { formatMinutes, joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { estimateWalkMinutes } from '@/shared/schedule/travel';
import { formatOptionError, useSavedWheel } from '../data/useSavedWheel';
import { CATEGORY_STYLES } from '../model/categories';
import { formatPeriodDays, formatPeriodTimes, formatStatus } from '../model/format';
import { getStatusReader } from '../model/openingHours';
import { cleanOption, cleanOptions, validateOption } from '../model/wheel';
import { TONE_BY_STATUS } from './PlaceRow';

export function PlaceSheet({
  place,
  onClose,
}: {
  place: FoodPlace;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const now = useNow();
  const wheel = useSavedWheel();
  const { id, campusId, position, address, hours, hygieneGrade } = place;
  const campusPosition = useRuntime().campusData.campuses[campusId].position;
  const name = localizeText(place.name);
  const status = getStatusReader(now)(hours);
  const walkText = position
    ? t('food.walk', { duration: formatMinutes(estimateWalkMinutes(campusPosition, position)) })
    : '';

  function addToWheel(): void {
    const error = validateOption(wheel.options, cleanOption(name));
    if (error) showToast({ message: formatOptionError(error) });
    else
      runAction(
        wheel.updateOptions(options => cleanOptions([name, ...options])),
        { message: t('food.wheel.added') },
      );
  }

  function openForm(): void {
    onClose();
    navigate('foodPlace', { id });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {position && (
        // Ignores touches, which would otherwise compete with the sheet's own drag.
        <View style={{ height: 160, pointerEvents: 'none' }}>
          <CampusMap
            campusId={campusId}
            focus={[position, campusPosition]}
            markers={[
              {
                id,
                position,
                label: name,
                pin: { ...CATEGORY_STYLES[place.category], isFilled: true },
              },
            ]}
          />
        </View>
      )}
      <RowGroup>
        <ListRow
          icon="time-outline"
          tone={TONE_BY_STATUS[status.kind]}
          title={formatStatus(status, now)}
          subtitle={hours
            .map(period => joinDetails(formatPeriodDays(period), formatPeriodTimes(period)))
            .join('\n')}
        />
        <ListRow
          icon={hygieneGrade ? 'shield-checkmark-outline' : 'shield-outline'}
          tone={hygieneGrade ? 'teal' : 'neutral'}
          title={t(`food.hygiene.${hygieneGrade ?? 'unrated'}`)}
          subtitle={t(hygieneGrade ? 'food.hygiene.source' : 'food.hygiene.unratedHint')}
        />
        {address || walkText ? (
          <ListRow
            icon="location-outline"
            tone="blue"
            title={address || walkText}
            subtitle={address && walkText}
          />
        ) : null}
      </RowGroup>
      <Column gap={8}>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t(hours.length > 0 ? 'food.form.editTitle' : 'food.hours.add')}
          onPress={openForm}
        />
        <Button
          variant="secondary"
          icon="aperture-outline"
          label={t('food.wheel.add')}
          onPress={addToWheel}
        />
      </Column>
    </Sheet>
  );
}
