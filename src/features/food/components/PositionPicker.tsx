import type { CampusId, Position } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '@/device/places';
import { CampusMap } from '@/features/map';
import { Button } from '@/shared/design-system/Button';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { usePosition } from '@/shared/runtime/usePosition';

/** About 300 m. */
const VIEW_RADIUS_DEGREES = 0.003;

interface PositionPickerProps {
  campusId: CampusId;
  position: Position | null;
  onChange: (position: Position | null) => void;
}

export function PositionPicker({ campusId, position, onChange }: PositionPickerProps): ReactNode {
  const { t } = useTranslation();
  const { lat, lng } = useRuntime().campusData.campuses[campusId].position;
  const currentPosition = usePosition().position;
  const corners = [-VIEW_RADIUS_DEGREES, VIEW_RADIUS_DEGREES].map(offset => ({
    lat: lat + offset,
    lng: lng + offset,
  }));
  const label = t('food.form.position');
  const markers: MapMarker[] = position
    ? [{ id: 'pin', position, label, pin: { tone: 'orange', icon: 'restaurant', isFilled: true } }]
    : [];

  return (
    <Section
      title={label}
      action={position ? { label: t('common.clear'), onPress: () => onChange(null) } : undefined}
    >
      <View style={{ height: 220 }}>
        <CampusMap
          campusId={campusId}
          focus={position ? [...corners, position] : corners}
          markers={markers}
          onPress={onChange}
        />
      </View>
      <Text variant="caption" color="quiet">
        {t('food.form.positionHint')}
      </Text>
      {currentPosition && (
        <Button
          variant="secondary"
          icon="locate-outline"
          label={t('food.form.useCurrentPosition')}
          onPress={() => onChange(currentPosition)}
        />
      )}
    </Section>
  );
}
