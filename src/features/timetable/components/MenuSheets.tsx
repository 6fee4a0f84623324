import { useState, type ReactNode } from 'react';
import { OwnEntrySheet } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, type DestinationId } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { viewSettingsRecord } from '../data/viewSettings';
import { FirstWeekdayRow } from './FirstWeekdayRow';

interface MenuSheetProps {
  termId: string;
  onClose: () => void;
}

interface TermLinkRowProps {
  id: DestinationId;
  termId: string;
  subtitle?: string;
  onLeave?: () => void;
}

/** Opens the destination `id` for the term on screen. */
export function TermLinkRow({ id, termId, subtitle, onLeave }: TermLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { icon, tone, titleKey } = destinations[id];

  function openDestination(): void {
    onLeave?.();
    navigate(id, { term: termId });
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(titleKey)}
      subtitle={subtitle}
      onPress={openDestination}
    />
  );
}

export function ShareSheet({ termId, onClose }: MenuSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.share')} onClose={onClose}>
      {closeSheet => (
        <RowGroup>
          <TermLinkRow
            id="timetableImage"
            termId={termId}
            subtitle={t('timetable.image.hint')}
            onLeave={closeSheet}
          />
          <TermLinkRow
            id="calendarExport"
            termId={termId}
            subtitle={t('timetable.export.hint')}
            onLeave={closeSheet}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

export function OptionsSheet({ termId, onClose }: MenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const { showsTrialCourses } = useRecord(viewSettingsRecord);
  const [isAddingEntry, setIsAddingEntry] = useState(false);

  return (
    <Sheet title={t('timetable.options')} onClose={onClose}>
      {closeSheet => (
        <>
          <RowGroup>
            <ListRow
              icon="add-outline"
              title={t('schedule.ownEntry.add')}
              subtitle={t('timetable.ownEntriesHint')}
              onPress={() => setIsAddingEntry(true)}
            />
            <TermLinkRow id="calendar" termId={termId} onLeave={closeSheet} />
            <TermLinkRow id="textbooks" termId={termId} onLeave={closeSheet} />
          </RowGroup>
          <RowGroup>
            <FirstWeekdayRow />
            <SwitchRow
              icon="flask-outline"
              tone="teal"
              title={t('timetable.showTrial')}
              isChecked={showsTrialCourses}
              onChange={isChecked =>
                runAction(records.patch(viewSettingsRecord, { showsTrialCourses: isChecked }))
              }
            />
          </RowGroup>
          {isAddingEntry && (
            <OwnEntrySheet
              termId={termId}
              onClose={() => {
                setIsAddingEntry(false);
                closeSheet();
              }}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
