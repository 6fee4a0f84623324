import { useState, type ReactNode } from 'react';
import { getTermYear } from '@/features/grades';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { Footnote } from '@/shared/design-system/Footnote';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { OwnRulesSheet } from '../components/OwnRulesSheet';
import { useUpdateAuditSettings } from '../data/settings';
import { useAudit } from '../data/useAudit';
import { formatCategory, formatRules } from '../model/labels';
import { CREDIT_CATEGORIES, listCurricula, type Rules } from '../model/rules';
import { OWN_CURRICULUM_ID } from '../model/settings';

const ENTRY_YEAR_COUNT = 8;

function RulesForm({ rules }: { rules: Rules }): ReactNode {
  const { t } = useTranslation();
  const { campusData, termId } = useSchedule();
  const openUrl = useOpenUrl();
  const updateSettings = useUpdateAuditSettings();
  const [isEditing, setIsEditing] = useState(false);
  const entryYears = Array.from(
    { length: ENTRY_YEAR_COUNT },
    (_, index) => getTermYear(termId) - index,
  );
  // The known curricula are all for bachelor's degrees.
  const curricula = rules.studyYears > 0 ? listCurricula(rules.entryYear) : [];

  return (
    <>
      <GradientCard>
        <Column>
          <Text variant="label" color="onGradientSoft">
            {formatRules(rules)}
          </Text>
          <Text variant="display" color="onGradient">
            {t('schedule.credits', { count: rules.totalCredits })}
          </Text>
        </Column>
        <GradientStats
          stats={CREDIT_CATEGORIES.map(category => ({
            label: formatCategory(category, rules),
            value: String(rules.creditsByCategory[category] || ''),
          }))}
        />
      </GradientCard>
      <Deferred>
        {() => (
          <>
            <RowGroup>
              <ChoiceRow
                label={t('graduation.rules.entryYear')}
                options={entryYears.map(value => ({ value, label: String(value) }))}
                value={rules.entryYear}
                onChange={entryYear => runAction(updateSettings(() => ({ entryYear })))}
              />
              <ChoiceRow
                label={t('graduation.rules.program')}
                options={[
                  ...curricula.map(({ id, name }) => ({ value: id, label: localizeText(name) })),
                  { value: OWN_CURRICULUM_ID, label: t('graduation.rules.otherProgram') },
                ]}
                value={rules.curriculum?.id ?? OWN_CURRICULUM_ID}
                onChange={curriculumId => runAction(updateSettings(() => ({ curriculumId })))}
              />
              <ListRow
                role="link"
                title={t('graduation.rules.handbooks')}
                onPress={() => openUrl(campusData.records.handbookUrl)}
              />
            </RowGroup>
            {!rules.curriculum && (
              <Button label={t('graduation.rules.enter')} onPress={() => setIsEditing(true)} />
            )}
            <Footnote>{t('graduation.rules.scope')}</Footnote>
          </>
        )}
      </Deferred>
      {isEditing && <OwnRulesSheet rules={rules} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('graduation.rules.title')}>
      <QueryState result={useAudit()}>{audit => <RulesForm rules={audit.rules} />}</QueryState>
    </Screen>
  );
}
