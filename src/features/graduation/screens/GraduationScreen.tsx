import { KNOWN_ENTRY_YEARS } from '@nextbell/contract/campus/curricula';
import type { ReactNode } from 'react';
import { IncompleteTermsBanner } from '@/features/grades';
import { QueryState } from '@/shared/api/QueryState';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { CategoryRings } from '../components/CategoryRings';
import { CreditsCard } from '../components/CreditsCard';
import { ExportButton } from '../components/ExportButton';
import { GeneralEducationSection } from '../components/GeneralEducationSection';
import { MissingSection } from '../components/MissingSection';
import { ThresholdSection } from '../components/ThresholdSection';
import { useAudit, type AuditResult } from '../data/useAudit';
import type { Audit } from '../model/audit';
import { formatRules } from '../model/labels';

function AuditReport({ audit, result }: { audit: Audit; result: AuditResult }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { rules, surplusCredits } = audit;
  const { incompleteTermIds, isProvisional } = result;
  const rulesAction = {
    label: t('graduation.rules.setUp'),
    onPress: () => navigate('graduationRules'),
  };
  if (rules.totalCredits === 0) {
    return (
      <EmptyState
        icon="ribbon-outline"
        title={t('graduation.rules.noneTitle')}
        message={t('graduation.rules.addRest')}
        action={rulesAction}
      />
    );
  }

  const hasProgramRules = rules.curriculum !== null || rules.hasOwnRules;
  const warnings = [
    ...(isProvisional ? [t('graduation.provisional')] : []),
    ...(rules.studyYears > 0 && !KNOWN_ENTRY_YEARS.includes(rules.entryYear)
      ? [t('graduation.rules.otherYear')]
      : []),
  ];
  const incompleteText = t('grades.incomplete.title', { terms: joinList(incompleteTermIds) });

  return (
    <>
      <CreditsCard audit={audit} />
      <Deferred>
        {() => (
          <>
            <IncompleteTermsBanner termIds={incompleteTermIds} />
            {warnings.map(warning => (
              <Banner key={warning} tone="orange" title={warning} />
            ))}
            {!hasProgramRules && (
              <Banner
                tone="blue"
                icon="information-circle-outline"
                title={t('graduation.rules.university')}
                message={t('graduation.rules.addRest')}
                action={rulesAction}
              />
            )}
            <CategoryRings audit={audit} />
            <TranslationNotice />
            <MissingSection audit={audit} />
            <GeneralEducationSection audit={audit} />
            <ThresholdSection thresholds={audit.thresholds} />
            <RowGroup>
              <ListRow
                icon="list-outline"
                tone="blue"
                title={t('graduation.courses.title')}
                subtitle={joinDetails(
                  t('schedule.courseCount', { count: audit.courses.length }),
                  surplusCredits > 0 && t('graduation.courses.surplus', { count: surplusCredits }),
                )}
                onPress={() => navigate('graduationCourses')}
              />
              <ListRow
                icon="book-outline"
                tone="purple"
                title={t('graduation.rules.title')}
                subtitle={formatRules(rules)}
                onPress={rulesAction.onPress}
              />
            </RowGroup>
            <ExportButton
              audit={audit}
              caveats={incompleteTermIds.length > 0 ? [incompleteText, ...warnings] : warnings}
            />
            <Column gap={6}>
              <Footnote>{t('graduation.disclaimer')}</Footnote>
              <Footnote>
                {t('graduation.projectionMethod', { credits: audit.projection.creditsPerTerm })}
              </Footnote>
            </Column>
          </>
        )}
      </Deferred>
    </>
  );
}

export function GraduationScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useAudit();
  return (
    <Screen title={t('graduation.title')} isRefreshable>
      <QueryState result={result}>
        {audit => <AuditReport audit={audit} result={result} />}
      </QueryState>
    </Screen>
  );
}
