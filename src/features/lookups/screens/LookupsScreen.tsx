import { normalizeText } from '@nextbell/contract';
import { parseRoom } from '@nextbell/contract/campus/room';
import type { LookupEntry } from '@nextbell/contract/lookups';
import { useMemo, useState, type ReactNode } from 'react';
import { isOwnUnit } from '@/features/offerings';
import { profileQuery, useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { sortBy } from '@/shared/collections';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { GradientLink } from '@/shared/design-system/GradientLink';
import { IconTile } from '@/shared/design-system/IconTile';
import { ListRow } from '@/shared/design-system/ListRow';
import { GroupedRow, ListScreen } from '@/shared/design-system/ListScreen';
import { Monogram } from '@/shared/design-system/Monogram';
import { SearchField } from '@/shared/design-system/SearchField';
import { Segments } from '@/shared/design-system/Segments';
import { COURSE_TONES } from '@/shared/design-system/tokens';
import { joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DestinationParams } from '@/shared/navigation/destination';
import { DestinationRows } from '@/shared/navigation/DestinationRows';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import { createSearcher } from '@/shared/search';
import { useSearchResults } from '@/shared/search/useSearchResults';
import { useRecord } from '@/shared/storage/useRecord';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { LookupPage } from '../components/LookupPage';
import { TIMETABLE_KINDS, useLookupEntries, type TimetableKind } from '../data/lookupQueries';

interface LookupRow extends LookupEntry {
  isOwnDepartment: boolean;
  ownCourses: ScheduledCourse[];
}

const entrySearcher = createSearcher(({ name }: LookupRow) => ({ names: [name] }));

/** The student's courses that have this teacher or room. */
function listOwnCourses(
  { courses }: Schedule,
  kind: TimetableKind,
  { name }: LookupEntry,
): ScheduledCourse[] {
  if (kind === 'class') return [];
  if (kind === 'teacher') return courses.filter(course => course.teachers.includes(name));
  const room = parseRoom(name, null);
  return courses.filter(({ slots }) =>
    slots
      .flatMap(slot => slot.rooms)
      .some(({ label, campusId }) => label === room?.label && campusId === room.campusId),
  );
}

/** Undefined if several teachers have the linked name, so that the student picks one. */
function findLinkedEntry(
  entries: LookupEntry[],
  { id, teacher }: DestinationParams,
): LookupEntry | undefined {
  const matches = entries.filter(entry =>
    teacher ? normalizeText(entry.name) === normalizeText(teacher) : entry.id === id,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Shows the timetable that the parameters identify, or else the list to pick one from. */
export function LookupsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const params = useDestinationParams();
  const schedule = useSchedule();
  const { department = '', className } = useRecord(profileQuery.record) ?? {};
  const linkedKind = params.teacher
    ? 'teacher'
    : TIMETABLE_KINDS.find(value => value === params.kind);
  const [selectedKind, setSelectedKind] = useState<TimetableKind>();
  const [query, setQuery] = useState(params.teacher ?? '');
  const kind = selectedKind ?? linkedKind ?? 'class';
  const result = useLookupEntries(schedule.termId, kind);
  const entries = result.data;

  const sortedRows = useMemo(() => {
    const rows = (entries ?? []).map(entry => ({
      ...entry,
      isOwnDepartment: kind === 'class' && isOwnUnit(entry, department),
      ownCourses: listOwnCourses(schedule, kind, entry),
    }));
    return sortBy(rows, row => (row.isOwnDepartment || row.ownCourses.length > 0 ? 0 : 1));
  }, [entries, kind, department, schedule]);

  const matches = useSearchResults(entrySearcher, sortedRows, query);
  const linkedEntry =
    selectedKind === undefined ? findLinkedEntry(entries ?? [], params) : undefined;
  if (linkedEntry) return <LookupPage schedule={schedule} kind={kind} entry={linkedEntry} />;

  const ownUnit = query === '' ? matches.find(row => row.isOwnDepartment) : undefined;
  // Teachers' and rooms' names are not translated.
  const EntryRow = kind === 'class' ? TranslatedRow : ListRow;
  return (
    <ListScreen
      title={t('lookups.title')}
      isRefreshable
      header={
        <>
          <Segments
            label={t('lookups.title')}
            options={TIMETABLE_KINDS.map(value => ({ value, label: t(`lookups.kind.${value}`) }))}
            value={kind}
            onChange={value => {
              if (value === kind) return;
              setSelectedKind(value);
              setQuery('');
            }}
          />
          <SearchField
            key={kind}
            label={t(`lookups.search.${kind}`)}
            defaultValue={selectedKind ? '' : params.teacher}
            onChange={setQuery}
          />
          {ownUnit && (
            <GradientLink
              icon="people-outline"
              title={className || ownUnit.name}
              message={t('lookups.ownClass')}
              onPress={() => navigate('lookupTimetable', { kind, id: ownUnit.id })}
            />
          )}
          {kind === 'class' && <TranslationNotice />}
          {kind === 'room' && query === '' && <DestinationRows ids={['freeRooms']} />}
          <QueryState result={result}>
            {() =>
              matches.length === 0 && (
                <EmptyState
                  icon="search-outline"
                  tone="neutral"
                  title={t('lookups.noMatchTitle')}
                  message={t('lookups.noMatchMessage')}
                />
              )
            }
          </QueryState>
        </>
      }
      data={matches}
      firstFrameRowCount={ownUnit ? 0 : undefined}
      renderItem={({ item, index: rowIndex }) => (
        <GroupedRow isFirst={rowIndex === 0} isLast={rowIndex === matches.length - 1}>
          <EntryRow
            leading={
              kind === 'room' ? (
                <IconTile icon="easel-outline" tone={item.ownCourses[0]?.tone ?? 'neutral'} />
              ) : (
                <Monogram
                  name={item.name}
                  tone={
                    kind === 'class'
                      ? COURSE_TONES[rowIndex % COURSE_TONES.length]
                      : item.ownCourses[0]?.tone
                  }
                />
              )
            }
            title={item.name}
            subtitle={
              item.isOwnDepartment
                ? t('lookups.ownDepartment')
                : joinList(item.ownCourses.map(formatCourseName))
            }
            onPress={() => navigate('lookupTimetable', { kind, id: item.id })}
          />
        </GroupedRow>
      )}
    />
  );
}
