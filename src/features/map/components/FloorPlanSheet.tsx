import { chunk } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/design-system/Banner';
import { ChipGroup } from '@/shared/design-system/Chip';
import { Icon } from '@/shared/design-system/Icon';
import { Row } from '@/shared/design-system/Layout';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Floor } from '../model/floors';
import { formatFloor, type MapTarget } from '../model/target';

interface RoomCellProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function RoomCell({ label, isSelected, onPress }: RoomCellProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.room, isSelected && styles.selectedRoom]}
    >
      {isSelected && <Icon name="flag" size={14} color="blue" />}
      <Text
        variant="strong"
        color={isSelected ? 'blue' : 'soft'}
        align="center"
        style={styles.roomLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface FloorPlanSheetProps {
  target: MapTarget;
  floors: Floor[];
  onSelectTarget: (target: MapTarget) => void;
  onClose: () => void;
}

export function FloorPlanSheet({
  target,
  floors,
  onSelectTarget,
  onClose,
}: FloorPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedFloor, setSelectedFloor] = useState(target.floor ?? 1);
  const { floor = 1, roomLabels = [] } =
    floors.find(other => other.floor === selectedFloor) ?? floors[0] ?? {};

  return (
    <Sheet title={localizeText(target.name)} onClose={onClose}>
      {closeSheet => (
        <>
          <Banner
            icon="information-circle-outline"
            title={t('map.plan.schematic')}
            message={t('map.plan.schematicHint')}
          />
          <View role="radiogroup" aria-label={t('map.plan.title')} style={styles.plan}>
            <View style={styles.corridor} />
            {chunk(roomLabels, 2).map(pair => (
              <Row key={pair.join()} justify="space-between" align="stretch">
                {pair.map(roomLabel => (
                  <RoomCell
                    key={roomLabel}
                    label={roomLabel}
                    isSelected={roomLabel === target.roomLabel}
                    onPress={() => {
                      onSelectTarget({ ...target, floor, roomLabel });
                      closeSheet();
                    }}
                  />
                ))}
              </Row>
            ))}
          </View>
          {/* Below the plan, so that the chips stay in place when the sheet's height changes. */}
          <ChipGroup
            label={t('map.route.floor')}
            options={floors.map(other => ({ value: other.floor, label: formatFloor(other.floor) }))}
            value={floor}
            onChange={setSelectedFloor}
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  plan: {
    gap: 4,
    padding: 6,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
  corridor: {
    position: 'absolute',
    top: 14,
    bottom: 14,
    left: '50%',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  room: {
    width: '42%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.block,
    backgroundColor: colors.card,
  },
  selectedRoom: { borderColor: tones.blue.ink, backgroundColor: tones.blue.tint },
  roomLabel: { flexShrink: 1 },
}));
