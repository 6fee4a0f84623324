import type { SchoolDate } from '@nextbell/contract';
import { memo, type ReactNode } from 'react';
import { Text as InlineText } from 'react-native';
import { Badge } from '@/shared/design-system/Badge';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatTimestamp, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import type { Note } from '@/shared/sync';
import { useFolder } from '../data/useFolder';
import { formatChecklistProgress, listNoteLines } from '../model/note';
import { findExcerpt, type Excerpt } from '../model/noteSearch';

const PREVIEW_LINE_COUNT = 4;
/** More than two lines can show. Spares the layout of a very long line. */
const MAX_TEXT_LENGTH = 200;

function ExcerptText({ before, match, after }: Excerpt): ReactNode {
  const styles = useStyles();
  return (
    <>
      {before}
      <InlineText style={styles.match}>{match}</InlineText>
      {after}
    </>
  );
}

function CourseLabel({ courseId }: { courseId: string }): ReactNode {
  const { name, tone } = useFolder(courseId);
  return (
    <Text variant="label" color={tone}>
      {name}
    </Text>
  );
}

interface NoteRowProps {
  note: Note;
  today: SchoolDate;
  /** Its match is highlighted. */
  query?: string;
  showsCourse?: boolean;
}

export const NoteRow = memo(function NoteRow({
  note,
  today,
  query,
  showsCourse,
}: NoteRowProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const styles = useStyles();
  const [title = '', ...otherLines] = listNoteLines(note);
  const preview = joinDetails(...otherLines.slice(0, PREVIEW_LINE_COUNT));
  const excerpt = query ? findExcerpt(note, query) : null;

  const heading = (
    <Text variant="strong" numberOfLines={2}>
      {excerpt?.lineIndex === 0 ? <ExcerptText {...excerpt} /> : title.slice(0, MAX_TEXT_LENGTH)}
    </Text>
  );
  const details = (
    <Text variant="caption" color="quiet">
      {joinDetails(formatTimestamp(note.editedAt, today), formatChecklistProgress(note.checklist))}
    </Text>
  );

  return (
    <Touchable onPress={() => navigate('note', { id: note.id })} style={styles.row}>
      {note.pinned || note.isConflictCopy ? (
        <Row wraps justify="space-between">
          {heading}
          {note.pinned && <Badge tone="orange" label={t('folders.scope')} />}
          {note.isConflictCopy && <Badge tone="blue" label={t('folders.conflictCopy')} />}
        </Row>
      ) : (
        heading
      )}
      {preview ? (
        <Text color="soft" numberOfLines={2}>
          {excerpt && excerpt.lineIndex > 0 ? (
            <ExcerptText {...excerpt} />
          ) : (
            preview.slice(0, MAX_TEXT_LENGTH)
          )}
        </Text>
      ) : null}
      {showsCourse ? (
        <Row wraps style={styles.details}>
          <CourseLabel courseId={note.courseId} />
          {details}
        </Row>
      ) : (
        details
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ tones }) => ({
  row: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  details: { rowGap: 0 },
  match: { fontWeight: '700', color: tones.yellow.ink, backgroundColor: tones.yellow.tint },
}));
