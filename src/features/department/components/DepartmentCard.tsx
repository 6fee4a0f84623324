import type { Profile } from '@nextbell/contract';
import type { Department } from '@nextbell/contract/campus/sitePages';
import type { ReactNode } from 'react';
import type { Action } from '@/shared/design-system/Button';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Icon, type IconName } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { GRADIENT_OVERLAY, MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useContact } from '@/shared/navigation/useContact';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

function ContactButton({ icon, label, onPress }: Action & { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color="onGradient" />
      <Text variant="strong" color="onGradient">
        {label}
      </Text>
    </Touchable>
  );
}

export function DepartmentCard({
  profile,
  department,
}: {
  profile: Profile;
  department: Department | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { campusLife, links, schoolName } = useRuntime().campusData;
  const { composeMail, dialNumber } = useContact();
  const openUrl = useOpenUrl();
  const office = department?.office;
  const websiteUrl = department ? campusLife.getPageUrl(department.website) : links.website;
  return (
    <GradientCard>
      <Column gap={4}>
        <Text variant="title" color="onGradient">
          {localizeText(
            profile.department ? { zh: profile.department, en: department?.name.en } : schoolName,
          )}
        </Text>
        <Text color="onGradientSoft">{joinDetails(profile.className, profile.program)}</Text>
      </Column>
      <Row wraps>
        {office && (
          <ContactButton
            icon="call-outline"
            label={t('department.call')}
            onPress={() => dialNumber(office.phoneNumber)}
          />
        )}
        {office && (
          <ContactButton
            icon="mail-outline"
            label={t('department.email')}
            onPress={() => composeMail(office.email)}
          />
        )}
        <ContactButton
          icon="globe-outline"
          label={t(department ? 'department.website' : 'department.schoolWebsite')}
          onPress={() => openUrl(websiteUrl)}
        />
      </Row>
    </GradientCard>
  );
}

const useStyles = createStyles(() => ({
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.field,
    backgroundColor: GRADIENT_OVERLAY,
  },
}));
