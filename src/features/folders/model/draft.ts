import type { Instant } from '@nextbell/contract';
import type { ChecklistItem, Note } from '@/shared/sync';

/** `key` identifies the item's input while items are inserted and removed. It is not stored. */
export interface DraftItem extends ChecklistItem {
  key: string;
}

export interface NoteDraft extends Pick<Note, 'courseId' | 'body' | 'pinned'> {
  checklist: DraftItem[];
}

export function toDraft({ courseId, body, pinned, checklist }: Note): NoteDraft {
  return {
    courseId,
    body,
    pinned,
    checklist: checklist.map((item, index) => ({ ...item, key: String(index) })),
  };
}

/** Omits blank items. */
export function toChecklist(items: DraftItem[]): ChecklistItem[] {
  return items.filter(({ text }) => text.trim() !== '').map(({ text, done }) => ({ text, done }));
}

export function toNote(draft: NoteDraft, id: string, editedAt: Instant): Note {
  return { ...draft, id, editedAt, checklist: toChecklist(draft.checklist) };
}

function serializeContent({ courseId, body, pinned, checklist }: Note): string {
  return JSON.stringify([courseId, body, pinned, checklist.map(({ text, done }) => [text, done])]);
}

export function hasSameContent(first: Note, second: Note): boolean {
  return serializeContent(first) === serializeContent(second);
}
