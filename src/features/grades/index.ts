import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export { HideMarksButton } from './components/HideMarksButton';
export { IncompleteTermsBanner } from './components/IncompleteTermsBanner';
export { NumberField } from './components/NumberField';
export { gradesContribution } from './data/contribution';
export { gradesQuery } from './data/gradesQuery';
export { useCatalogEntries } from './data/useCatalogEntries';
export { useEnrolledTermIds } from './data/useEnrolledTermIds';
export { useCachedTranscript, useTranscript } from './data/useTranscript';
export { getClassEntryYear } from './model/entryYear';
export { formatAverage } from './model/format';
export { completesCourse, earnsCredits } from './model/marks';
export { isInvalidNumberInput, parseNumberInput } from './model/numberInput';
export { getTermNumber, getTermRank, getTermYear } from './model/terms';
export type { Attempt, Transcript } from './model/transcript';

export const GradeSummaryCard = createLazyComponent(
  async () => (await import('./components/GradeSummaryCard')).GradeSummaryCard,
);
