export const en = {
  pins: {
    title: 'Pinned',
    edit: 'Edit pins',
    hint: 'You can also hold a feature and drag it onto the sidebar.',
  },
  shortcuts: 'Keyboard shortcuts',
  menus: { actions: 'Actions', go: 'Go', refresh: 'Refresh' },
  tasks: {
    calendar: 'Coming weeks',
    hint: 'Hold a task and drag it onto a day to change its due date.',
    move: 'Move “{{title}}” to another day',
    moveTitle: 'Move to another day',
    moved: 'Now due {{date}}',
  },
  trialHint: 'Hold a course and drag it here, or tap its + button.',
};
