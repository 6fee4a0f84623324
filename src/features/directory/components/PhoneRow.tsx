import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Icon } from '@/shared/design-system/Icon';
import { Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useContact } from '@/shared/navigation/useContact';

interface PhoneRowProps {
  title: string;
  phoneNumber: string;
  isAlwaysOpen?: boolean;
}

export function PhoneRow({ title, phoneNumber, isAlwaysOpen }: PhoneRowProps): ReactNode {
  const { t } = useTranslation();
  const { dialNumber } = useContact();
  return (
    <ListRow
      title={title}
      subtitle={phoneNumber}
      trailing={
        <Row gap={12}>
          {isAlwaysOpen && <Badge tone="neutral" label={t('directory.emergency.alwaysOpen')} />}
          <Icon name="call" size={21} color="accent" />
        </Row>
      }
      onPress={() => dialNumber(phoneNumber)}
    />
  );
}
