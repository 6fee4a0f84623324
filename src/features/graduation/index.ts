import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export { graduationContribution } from './data/contribution';
export { useAudit } from './data/useAudit';
export { countCreditsToGraduate } from './model/audit';
export { listGaps, type CreditGap, type GraduationGaps } from './model/gaps';

export const CreditsCard = createLazyComponent(
  async () => (await import('./components/CreditsCard')).CreditsCard,
);
export const GeneralEducationSection = createLazyComponent(
  async () => (await import('./components/GeneralEducationSection')).GeneralEducationSection,
);
