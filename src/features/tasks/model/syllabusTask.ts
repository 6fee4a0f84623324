import type { Instant } from '@nextbell/contract';
import { SYNC_LIMITS, type Task } from '@/shared/sync';

const ID_TITLE_LENGTH = 60;

/** Never leaves half of a surrogate pair, which Firestore cannot store. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** The id is derived from the syllabus item, so that two taps or two devices add it once. */
export function createSyllabusTask(courseId: string, topic: string, due: Instant): Task {
  const title = truncateText(topic.replace(/\s+/g, ' ').trim(), SYNC_LIMITS.titleLength);
  return {
    id: `syllabus:${courseId}:${due}:${truncateText(title, ID_TITLE_LENGTH)}`,
    courseId,
    title,
    due,
    reminders: [],
    state: 'open',
    source: 'syllabus',
  };
}
