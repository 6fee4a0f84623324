import type { ReactNode } from 'react';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import type { Note } from '@/shared/sync';
import { useOpenNewNote } from '../data/notes';
import { formatChecklistProgress, listNoteLines } from '../model/note';

const PREVIEW_LINE_COUNT = 4;

export function ScopeCard({ courseId, note }: { courseId: string; note: Note | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const openNewNote = useOpenNewNote();

  if (!note) {
    return (
      <RowGroup style={styles.prompt}>
        <Deferred>
          <ListRow
            icon="bookmark-outline"
            tone="orange"
            title={t('folders.addScope')}
            subtitle={t('folders.scopeHint')}
            onPress={() => openNewNote(courseId, { isPinned: true })}
          />
        </Deferred>
      </RowGroup>
    );
  }

  const [title, ...otherLines] = listNoteLines({ body: note.body, checklist: [] });
  const openItems = note.checklist.filter(item => !item.done);
  const progress = formatChecklistProgress(note.checklist);
  return (
    <Touchable onPress={() => navigate('note', { id: note.id })}>
      <Card>
        <Row wraps justify="space-between">
          <Row gap={6}>
            <Icon name="bookmark" size={14} color="orange" />
            <Text variant="label" color="orange">
              {t('folders.scope')}
            </Text>
          </Row>
          <Text variant="caption" color="quiet">
            {progress}
          </Text>
        </Row>
        {title !== undefined && (
          <Column gap={4}>
            <Text variant="headline" numberOfLines={3}>
              {title}
            </Text>
            {otherLines.length > 0 && (
              <Text color="soft" numberOfLines={PREVIEW_LINE_COUNT}>
                {otherLines.slice(0, PREVIEW_LINE_COUNT).join('\n')}
              </Text>
            )}
          </Column>
        )}
        {openItems.length > 0 && (
          <Column gap={6}>
            {openItems.slice(0, PREVIEW_LINE_COUNT).map(({ text }, index) => (
              <Row key={index}>
                <Icon name="ellipse-outline" size={14} color="orange" />
                <Column isFlexible>
                  <Text numberOfLines={2}>{text}</Text>
                </Column>
              </Row>
            ))}
          </Column>
        )}
        {progress !== null && (
          <ProgressBar
            tone="orange"
            label={t('folders.editor.checklist')}
            fraction={1 - openItems.length / note.checklist.length}
          />
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  // Reserves the height of the deferred row.
  prompt: { minHeight: 64 },
}));
