import { countBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import type { Note } from '@/shared/sync';
import { useFolder } from '../data/useFolder';
import type { Photo } from '../model/photo';

const CELL_PADDING = 5;

interface FolderTileProps {
  courseId: string;
  noteCount: number;
  photoCount: number;
  showsTerm: boolean;
}

function FolderTile({ courseId, noteCount, photoCount, showsTerm }: FolderTileProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, tone, schedule } = useFolder(courseId);
  const counts = joinDetails(
    noteCount > 0 && t('folders.noteCount', { count: noteCount }),
    photoCount > 0 && t('folders.photoCount', { count: photoCount }),
  );

  return (
    <Touchable
      onPress={() => navigate('folder', { id: courseId })}
      style={[styles.cell, isLargeText && styles.fullWidth]}
    >
      <Card style={styles.card}>
        <Row justify="space-between">
          <IconTile icon={counts ? 'folder' : 'folder-outline'} tone={tone} />
          {showsTerm && (
            <Text variant="label" color="quiet">
              {schedule.termId}
            </Text>
          )}
        </Row>
        <Column gap={2}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="quiet">
            {counts || t('folders.empty')}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

interface FolderTilesProps {
  title: string;
  courseIds: string[];
  notes: readonly Note[];
  photos: readonly Photo[];
  showsTerm?: boolean;
}

export function FolderTiles({
  title,
  courseIds,
  notes,
  photos,
  showsTerm = false,
}: FolderTilesProps): ReactNode {
  const styles = useStyles();
  if (courseIds.length === 0) return null;
  const noteCounts = countBy(notes, note => note.courseId);
  const photoCounts = countBy(photos, photo => photo.courseId);

  return (
    <Section title={title}>
      <Row wraps gap={0} align="stretch" style={styles.cells}>
        {courseIds.map(courseId => (
          <FolderTile
            key={courseId}
            courseId={courseId}
            noteCount={noteCounts[courseId] ?? 0}
            photoCount={photoCounts[courseId] ?? 0}
            showsTerm={showsTerm}
          />
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  cells: { margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, padding: 12, gap: 8 },
}));
