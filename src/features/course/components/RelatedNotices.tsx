import { toInstant } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { NewsRows, useNews } from '@/features/news';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { formatInterval, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useToday } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { disruptsCourse, mentionsCourse } from '../model/relatedNotices';
import type { CourseTabProps } from './tabProps';

const MAX_POST_COUNT = 10;

/** News that names the course or its teacher, and cuts that fall on one of its classes. */
export function RelatedNotices({ schedule, course }: CourseTabProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const today = useToday();
  const news = useNews();
  const notices = useRecord(campusStatusQuery.record)?.notices ?? [];

  const cuts = notices.filter(notice =>
    disruptsCourse(schedule, notice, course.id, toInstant(today)),
  );
  const posts = uniqBy(news.result.data?.posts ?? [], post => post.id)
    .filter(post => mentionsCourse(post.title, course))
    .slice(0, MAX_POST_COUNT);
  if (cuts.length + posts.length === 0) return null;

  return (
    <Section title={t('course.notices')}>
      {cuts.length > 0 && (
        <RowGroup>
          {cuts.map(cut => (
            <ListRow
              key={cut.id}
              role="link"
              icon={cut.kind === 'water' ? 'water-outline' : 'flash-outline'}
              tone="yellow"
              title={cut.title}
              subtitle={joinList(cut.intervals.map(interval => formatInterval(interval, today)))}
              onPress={() => openUrl(cut.url)}
            />
          ))}
        </RowGroup>
      )}
      {posts.length > 0 && <NewsRows posts={posts} news={news} />}
    </Section>
  );
}
