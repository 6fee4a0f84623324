import { useState, type ReactNode } from 'react';
import { getTimetableQuery, useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useRecord } from '@/shared/storage/useRecord';
import { ClassmateScanner } from '../components/ClassmateScanner';
import { Comparison } from '../components/Comparison';
import { OwnCode } from '../components/OwnCode';
import { classmatesRecord } from '../data/records';

const VIEWS = ['code', 'scan', 'compare'] as const;

export function ClassmatesScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useDestinationParams();
  const schedule = useSchedule();
  const timetableResult = useCachedQuery(getTimetableQuery(schedule.termId), {
    isEnabled: !schedule.hasTimetable,
  });
  const classmates = useRecord(classmatesRecord);
  const [view, setView] = useState(VIEWS.find(value => value === params.view) ?? 'code');

  function renderView(): ReactNode {
    if (view === 'scan')
      return <ClassmateScanner termId={schedule.termId} onSaved={() => setView('compare')} />;
    // An unknown timetable must not be shared or compared as an empty one.
    if (!schedule.hasTimetable)
      return <QueryState result={timetableResult}>{() => null}</QueryState>;
    if (view === 'code') return <OwnCode schedule={schedule} />;
    return (
      <Comparison schedule={schedule} classmates={classmates} onScan={() => setView('scan')} />
    );
  }

  return (
    <Screen title={t('classmates.title')}>
      <Segments
        label={t('classmates.title')}
        options={VIEWS.map(value => ({ value, label: t(`classmates.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {renderView()}
    </Screen>
  );
}
