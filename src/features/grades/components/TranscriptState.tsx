import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useGradeSettings, useUpdateGradeSettings, type GradeSettings } from '../data/settings';
import { useTranscript } from '../data/useTranscript';
import type { Transcript } from '../model/transcript';
import { IncompleteTermsBanner } from './IncompleteTermsBanner';

export interface GradesProps {
  transcript: Transcript;
  settings: GradeSettings;
}

/** Replaces content that cannot be shown without revealing marks. */
export function HiddenMarksState(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateGradeSettings();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('grades.hidden')}
      action={{
        label: t('grades.showMarks'),
        onPress: () => updateSettings({ hidesMarks: false }),
      }}
    />
  );
}

/** Renders the loading, error and offline states of the transcript around its content. */
export function TranscriptState({
  children,
}: {
  children: (props: GradesProps) => ReactNode;
}): ReactNode {
  const result = useTranscript();
  const settings = useGradeSettings();
  return (
    <QueryState result={result}>
      {transcript => (
        <>
          <IncompleteTermsBanner termIds={transcript.incompleteTermIds} />
          {settings && children({ transcript, settings })}
        </>
      )}
    </QueryState>
  );
}
