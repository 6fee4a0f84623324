import type { Department } from '@nextbell/contract/campus/sitePages';
import type { ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import { IconTile } from '@/shared/design-system/IconTile';
import { Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

const APPEARANCE_BY_KIND = {
  rooms: { icon: 'easel-outline', tone: 'blue' },
  lockers: { icon: 'lock-closed-outline', tone: 'purple' },
  repairs: { icon: 'construct-outline', tone: 'orange' },
} as const;

export function DepartmentTools({ tools }: { tools: NonNullable<Department['tools']> }): ReactNode {
  const { t } = useTranslation();
  const { getPageUrl } = useRuntime().campusData.campusLife;
  const openUrl = useOpenUrl();
  const styles = useStyles();
  const minWidth = useIsLargeText() ? '100%' : '25%';
  return (
    <Section title={t('department.portal')}>
      <Row wraps align="stretch">
        {tools.map(({ kind, page }) => (
          <Touchable
            key={kind}
            role="link"
            onPress={() => openUrl(getPageUrl(page))}
            style={{ flex: 1, minWidth }}
          >
            <Card style={styles.tile}>
              <IconTile {...APPEARANCE_BY_KIND[kind]} />
              <Text variant="label" color="soft" align="center">
                {t(`department.tool.${kind}`)}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  tile: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 4 },
}));
