import type { Course } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { SummaryCard } from '@/shared/design-system/SummaryCard';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { formatCourseLoad } from '@/shared/schedule/format';
import { useRecord } from '@/shared/storage/useRecord';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { ClassCourseList } from '../components/ClassCourseList';
import { PickableCourses } from '../components/PickableCourses';
import { getUnitsQuery } from '../data/classQueries';
import { profileQuery } from '../data/queries';
import { getPickedCoursesRecord } from '../data/records';
import { useCourseListings } from '../data/refreshSchedule';
import { useSchedule } from '../data/useSchedule';

function PickedCourses({ courses }: { courses: Course[] }): ReactNode {
  const { t } = useTranslation();
  const listings = useCourseListings(useSchedule());
  return (
    <Section title={t('schedule.picker.picked')}>
      <PickableCourses courses={courses} listings={listings} />
    </Section>
  );
}

export function CoursePickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { termId } = useSchedule();
  const profile = useRecord(profileQuery.record);
  const pickedCourses = useRecord(getPickedCoursesRecord(termId));
  const unitsResult = useCachedQuery(getUnitsQuery(termId));
  const unitLabels = useTranslatedTexts((unitsResult.data ?? []).map(({ name }) => name));
  const [selectedUnitId, setSelectedUnitId] = useState<string>();

  const ownUnit = unitsResult.data?.find(
    unit => profile?.department && unit.name.includes(profile.department),
  );
  const selectedUnit = unitsResult.data?.find(({ id }) => id === selectedUnitId) ?? ownUnit;

  return (
    <Screen title={t('schedule.picker.title')} isRefreshable>
      <SummaryCard
        icon="checkbox-outline"
        title={formatCourseLoad(pickedCourses)}
        message={t('schedule.picker.hint')}
      />
      <TranslationNotice />
      <Deferred>
        <QueryState result={unitsResult}>
          {units => (
            <Column gap={12}>
              <RowGroup>
                <ChoiceRow
                  icon="school-outline"
                  label={t('schedule.picker.department')}
                  options={units.map(({ id, name }, index) => ({
                    value: id,
                    label: unitLabels[index] ?? name,
                  }))}
                  value={selectedUnit?.id}
                  onChange={setSelectedUnitId}
                />
              </RowGroup>
              {selectedUnit && (
                <ClassCourseList
                  key={selectedUnit.id}
                  termId={termId}
                  unit={selectedUnit}
                  defaultClassName={profile?.className ?? ''}
                />
              )}
            </Column>
          )}
        </QueryState>
        {pickedCourses.length > 0 && (
          <>
            <Button label={t('common.done')} onPress={() => navigate('today')} />
            <PickedCourses courses={pickedCourses} />
          </>
        )}
      </Deferred>
    </Screen>
  );
}
