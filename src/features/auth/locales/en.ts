export const en = {
  tagline: 'Your next class, before you ask.',
  studentId: 'Student ID',
  password: 'Password',
  libraryPassword: 'Library password (optional)',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  rejected: 'Your saved password no longer works. Everything you saved is still here.',
  unofficial: 'Unofficial and student-built. Not endorsed by the university.',
  passwordUse: {
    title: 'How your password is used',
    phone: {
      title: 'Kept only on this phone',
      body: 'It is stored in your phone’s secure keychain and isn’t synced or backed up.',
    },
    server: {
      title: 'Passed on to the school',
      body: 'To sign you in, it travels encrypted to Nextbell’s server, which hands it to the school’s system. This happens again when the school’s session ends. The server doesn’t store or log it.',
    },
    lockout: {
      title: 'Never retried once refused',
      body: 'If the school refuses it, Nextbell forgets it and asks you, so that your account isn’t locked.',
    },
    signOut: {
      title: 'Erased when you sign out',
      body: 'Signing out removes your password and all your data from this phone.',
    },
  },
};
