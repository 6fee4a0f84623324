import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../design-system/IconTile';
import { Text } from '../design-system/Text';
import { createStyles } from '../design-system/theme';
import { Touchable } from '../design-system/Touchable';
import { useIsLargeText } from '../design-system/useIsLargeText';
import { useTranslation } from '../i18n/useTranslation';
import type { DestinationParams } from './destination';
import { destinations, type DestinationId } from './destinations';
import { DraggableDestination } from './DraggableDestination';
import { useNavigate } from './useNavigate';

interface DestinationTilesProps {
  ids: readonly DestinationId[];
  params?: DestinationParams;
}

export function DestinationTiles({ ids, params }: DestinationTilesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const width = useIsLargeText() ? '50%' : '25%';

  return (
    <View style={styles.grid}>
      {ids.map(id => (
        <View key={id} style={{ width }}>
          <DraggableDestination id={id}>
            {isDragging => (
              <Touchable
                disabled={isDragging}
                hasHaptics
                style={styles.tile}
                onPress={() => navigate(id, params)}
              >
                <IconTile icon={destinations[id].icon} tone={destinations[id].tone} size="large" />
                <Text variant="label" color="soft" align="center">
                  {t(destinations[id].titleKey)}
                </Text>
              </Touchable>
            )}
          </DraggableDestination>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  tile: { alignItems: 'center', gap: 8, paddingHorizontal: 2 },
}));
