import type { Interval } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/shared/i18n/format';
import type { Meeting } from '@/shared/schedule/types';
import { NoteRow } from './NoteRow';

export function GapRow({ gap }: { gap: Interval; nextMeeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  return (
    <NoteRow
      icon="cafe-outline"
      text={t('today.list.free', { duration: formatDuration(gap.end - gap.start) })}
    />
  );
}
