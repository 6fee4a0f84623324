import type { Office } from '@nextbell/contract/campus/places';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { buildMapParams } from '@/shared/navigation/mapLink';
import { useContact } from '@/shared/navigation/useContact';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatOfficeLocation, getOfficePhoneNumber, getOfficeVenue } from '../model/offices';

function OfficeSheet({ office, onClose }: { office: Office; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const { dialNumber, composeMail } = useContact();
  const navigate = useNavigate();
  const { name, description, email, hours } = office;
  const phoneNumber = getOfficePhoneNumber(campusData, office);
  const venue = getOfficeVenue(office);

  return (
    <Sheet title={localizeText(name)} onClose={onClose}>
      {description && <Text color="soft">{localizeText(description)}</Text>}
      <RowGroup>
        {phoneNumber ? (
          <ListRow
            icon="call-outline"
            title={phoneNumber}
            subtitle={t('directory.dialHint')}
            onPress={() => dialNumber(phoneNumber)}
          />
        ) : null}
        {email ? (
          <ListRow
            icon="mail-outline"
            tone="blue"
            title={email}
            onPress={() => composeMail(email)}
          />
        ) : null}
        {venue && (
          <ListRow
            icon="navigate-outline"
            tone="purple"
            title={formatOfficeLocation(campusData, office)}
            subtitle={t('map.takeMeThere')}
            onPress={() => {
              onClose();
              navigate('map', buildMapParams(venue));
            }}
          />
        )}
        {hours && <ListRow icon="time-outline" tone="orange" title={localizeText(hours)} />}
      </RowGroup>
    </Sheet>
  );
}

/** Dials the office or, if it has no extension, writes to it. */
function ContactButton({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation();
  const { dialNumber, composeMail } = useContact();
  const phoneNumber = getOfficePhoneNumber(useRuntime().campusData, office);
  const name = localizeText(office.name);
  const { email } = office;
  if (phoneNumber) {
    return (
      <IconButton
        icon="call"
        color="accent"
        label={t('directory.call', { name })}
        onPress={() => dialNumber(phoneNumber)}
      />
    );
  }
  if (!email) return null;
  return (
    <IconButton
      icon="mail"
      color="blue"
      label={t('directory.mail', { name })}
      onPress={() => composeMail(email)}
    />
  );
}

export function OfficeRow({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const { extension } = office;
  return (
    <>
      <ListRow
        title={localizeText(office.name)}
        subtitle={joinDetails(
          extension && t('directory.extension', { extension }),
          formatOfficeLocation(campusData, office),
        )}
        accessory={<ContactButton office={office} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OfficeSheet office={office} onClose={() => setIsOpen(false)} />}
    </>
  );
}
