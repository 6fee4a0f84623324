import type { FacultyMember } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { FactRows } from '@/features/boards';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { buildMapParams } from '@/shared/navigation/mapLink';
import { useContact } from '@/shared/navigation/useContact';
import { useNavigate } from '@/shared/navigation/useNavigate';

export function TeacherContacts({ member }: { member: FacultyMember }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { composeMail, dialNumber } = useContact();
  const { room, phoneNumber, extension, email } = member;
  const campusId = room?.campusId;
  const fullNumber = [phoneNumber, extension && `#${extension}`].filter(Boolean).join(' ');
  return (
    <FactRows
      facts={[
        {
          label: t('department.teacher.office'),
          value: member.office,
          icon: 'location-outline',
          tone: 'green',
          onPress: campusId
            ? () => navigate('map', buildMapParams({ campusId, rooms: [room] }))
            : undefined,
        },
        {
          label: t('department.teacher.officeHours'),
          value: member.officeHours,
          icon: 'time-outline',
          tone: 'yellow',
        },
        {
          label: t('department.call'),
          value: fullNumber,
          icon: 'call-outline',
          tone: 'blue',
          onPress: phoneNumber ? () => dialNumber(fullNumber) : undefined,
        },
        {
          label: t('department.email'),
          value: email,
          icon: 'mail-outline',
          tone: 'purple',
          onPress: email ? () => composeMail(email) : undefined,
        },
      ]}
    />
  );
}
