import type { ReactNode } from 'react';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { removeClassmate, saveClassmate } from '../data/records';
import type { SharedTimetable } from '../model/timetableCode';

interface ClassmateRowProps {
  classmate: SharedTimetable;
  /** A timetable of another term cannot be compared. */
  isOutdated: boolean;
  isIncluded: boolean;
  onToggle: () => void;
}

export function ClassmateRow({
  classmate,
  isOutdated,
  isIncluded,
  onToggle,
}: ClassmateRowProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const name = classmate.nickname || t('classmates.unnamed');

  function removeWithUndo(): void {
    runAction(removeClassmate(records, classmate.id), {
      message: t('classmates.compare.removed', { name }),
      undo: () => saveClassmate(records, classmate),
    });
  }

  return (
    <ListRow
      role="checkbox"
      isChecked={isIncluded}
      leading={
        <Icon
          name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isIncluded ? 'accent' : 'quiet'}
        />
      }
      title={name}
      subtitle={
        isOutdated ? t('classmates.compare.outdated', { term: classmate.termId }) : undefined
      }
      onPress={isOutdated ? undefined : onToggle}
      accessory={
        <IconButton
          icon="trash-outline"
          color="quiet"
          label={t('classmates.compare.remove', { name })}
          onPress={removeWithUndo}
        />
      }
    />
  );
}
