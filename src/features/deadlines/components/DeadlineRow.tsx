import { toSchoolDate, type SchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { DayTile } from '@/shared/design-system/DayTile';
import { Icon } from '@/shared/design-system/Icon';
import { ListRow } from '@/shared/design-system/ListRow';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { formatItemTime } from '@/shared/schedule/formatItemTime';
import { useTranslatedItem } from '@/shared/translation/useTranslatedItem';
import type { Deadline } from '../model/timeline';

export function DeadlineRow({
  deadline,
  today,
}: {
  deadline: Deadline;
  today: SchoolDate;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openUrl = useOpenUrl();
  const { link, url, icon, tone, title, source } = useTranslatedItem(deadline);
  const date = toSchoolDate(deadline.due);

  function openDeadline(): void {
    if (link) navigate(link.id, link.params);
    else if (url) openUrl(url);
  }

  return (
    <ListRow
      role={link ? 'button' : 'link'}
      leading={<DayTile date={date} tone={tone} />}
      title={title}
      subtitle={joinDetails(formatItemTime(deadline.interval, today), source)}
      trailing={
        date === today ? (
          <Badge tone="orange" label={t('format.today')} />
        ) : (
          <Icon name={icon} size={18} color={tone} />
        )
      }
      onPress={link || url ? openDeadline : undefined}
    />
  );
}
