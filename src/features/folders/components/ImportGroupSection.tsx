import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { SECTION_GAP } from '@/shared/design-system/tokens';
import { formatDateTime, formatInterval } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { formatCourseName } from '@/shared/schedule/format';
import type { ImportGroup } from '../model/filing';
import { PhotoCell, PhotoCells } from './PhotoCell';

interface ImportGroupSectionProps {
  group: ImportGroup;
  excludedIds: readonly string[];
  onSelect: (ids: string[], isSelected: boolean) => void;
}

export function ImportGroupSection({
  group: { meeting, photos },
  excludedIds,
  onSelect,
}: ImportGroupSectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const ids = photos.map(photo => photo.id);
  const isSkipped = ids.every(id => excludedIds.includes(id));

  return (
    <View style={styles.group}>
      <Section
        title={formatCourseName(meeting.course)}
        action={{
          label: isSkipped ? t('folders.import.include') : t('folders.import.skip'),
          onPress: () => onSelect(ids, isSkipped),
        }}
      >
        <Text variant="caption" color="quiet" style={styles.time}>
          {formatInterval(meeting, today)}
        </Text>
        <PhotoCells>
          {photos.map(({ id, uri, takenAt }) => (
            <PhotoCell
              key={id}
              label={t('folders.photoLabel', { time: formatDateTime(takenAt, today) })}
              isChecked={!excludedIds.includes(id)}
              onPress={() => onSelect([id], excludedIds.includes(id))}
            >
              <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
            </PhotoCell>
          ))}
        </PhotoCells>
      </Section>
    </View>
  );
}

const useStyles = createStyles(() => ({
  group: { paddingTop: 4, paddingBottom: SECTION_GAP },
  time: { marginTop: -8 },
}));
