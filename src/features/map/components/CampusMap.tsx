import type { CampusId } from '@nextbell/contract';
import { campusLayouts, type Footprint } from '@nextbell/contract/campus/layouts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapPolygon, MapViewProps } from '@/device/places';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCampusName } from '@/shared/schedule/format';
import { getOutline, listFootprints } from '../model/geometry';

interface CampusMapProps extends Omit<MapViewProps, 'label' | 'polygons'> {
  campusId: CampusId;
  selectedFootprintId?: string;
}

/** A map with the campus's footprints. It fills its parent; an empty `focus` shows the campus. */
export function CampusMap({
  campusId,
  selectedFootprintId,
  focus,
  ...mapProps
}: CampusMapProps): ReactNode {
  const { t } = useTranslation();
  const { campusData, device } = useRuntime();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const layout = campusLayouts[campusId];

  function createPolygon(footprint: Footprint): MapPolygon {
    const shape = { id: `${campusId}/${footprint.id}`, outline: getOutline(layout, footprint) };
    if (footprint.id === selectedFootprintId)
      return { ...shape, fillColor: tones.blue.tint, strokeColor: tones.blue.ink };
    const isGround = layout.grounds.includes(footprint);
    return {
      ...shape,
      fillColor: isGround ? tones.green.tint : colors.card,
      strokeColor: colors.border,
    };
  }

  return (
    <View style={styles.frame}>
      <Deferred>
        {() => (
          <device.MapView
            {...mapProps}
            label={t('map.label', { campus: formatCampusName(campusData, campusId) })}
            focus={
              focus.length > 0
                ? focus
                : layout.buildings.flatMap(building => getOutline(layout, building))
            }
            polygons={listFootprints(layout).map(createPolygon)}
          />
        )}
      </Deferred>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.largeCard,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
}));
