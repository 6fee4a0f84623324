import { DEFAULT_NOW } from '../../dev/environment';

export function createTask(id, fields = {}) {
  return {
    id,
    title: id,
    due: DEFAULT_NOW,
    reminders: [],
    state: 'open',
    source: 'user',
    ...fields,
  };
}

export function createNote(id, fields = {}) {
  const defaults = { courseId: '115-1:course', checklist: [], pinned: false };
  return { ...defaults, id, body: id, editedAt: DEFAULT_NOW, ...fields };
}
