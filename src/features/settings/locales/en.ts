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
      'This erases your password and everything Nextbell saved on this phone. Synced tasks and notes return when you sign in again.',
    localOnly: 'Only on this phone',
    export: 'Export a copy',
    confirm: 'Sign out and erase',
  },
};
