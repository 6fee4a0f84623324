export const en = {
  title: 'Settings',
  student: 'Student',
  profileUnavailable: 'Your profile couldn’t be read from the school.',
  display: 'Display',
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  day: 'Your day',
  about: 'About',
  version: 'Nextbell {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Nextbell?',
    message:
      'This erases your password, saved timetable, class changes, settings and reminders from this phone.',
    confirm: 'Sign out and erase',
  },
};
