export const en = {
  title: 'Wi-Fi',
  network: 'Network',
  username: 'Username',
  serverCheck: 'Checks the certificate of {{server}} before sending your password',
  setUp: 'Set up Wi-Fi',
  otherPassword: 'Use a different password',
  password: 'Wi-Fi password',
  passwordUse: 'It goes only to your phone’s Wi-Fi settings.',
  result: {
    saved: { title: 'Network saved', message: 'Your phone will join it when it’s in range.' },
    cancelled: {
      title: 'Nothing was saved',
      message: 'Try again, and agree when your phone asks.',
    },
    unsupported: { title: 'This needs Android 11 or later', message: 'Follow the guide below.' },
    failed: {
      title: 'The network couldn’t be saved',
      message: 'Try again, or follow the guide below.',
    },
  },
  noNetwork: {
    title: 'Join with a guide',
    message: 'One-tap setup needs the school’s network certificate, which Nextbell doesn’t have.',
  },
  guides: 'Guides',
  guide: {
    campus: { title: 'Campus network', summary: 'Set it up in your phone’s settings' },
    eduroam: { title: 'eduroam', summary: 'At universities around the world' },
    tanet: { title: 'TANetRoaming', summary: 'At other schools in Taiwan' },
    public: { title: 'Public Wi-Fi', summary: 'In stations, libraries and cafés' },
  },
  step: {
    askSchool: 'Get the network name and the server name from the school.',
    askRoaming: 'Ask the school whether your account can roam, and for its domain.',
    chooseCampus: 'Choose that network in your phone’s Wi-Fi settings.',
    chooseEduroam: 'Choose eduroam in your phone’s Wi-Fi settings.',
    chooseTanet: 'Choose TANetRoaming in your phone’s Wi-Fi settings.',
    choosePublic: 'Check the network’s name on a sign or with staff, then join it.',
    enterAccount: 'Enter your school account and password.',
    enterRoamingAccount: 'Enter your account as student ID@domain, and your password.',
    certificateIos: 'Tap Trust only if the certificate matches the one the school publishes.',
    certificateAndroid:
      'Choose the CA certificate the school names, and enter its server as the domain.',
    openPortal: 'Wait for the sign-in page, or open any website to bring it up.',
    keepPassword: 'Accept the terms. Never enter your school password here.',
  },
  warning: {
    certificate: {
      title: 'Never skip the certificate check',
      message: 'A fake network with the same name could take your password.',
    },
    openNetwork: {
      title: 'This network isn’t encrypted',
      message: 'Type passwords only on pages that start with https.',
    },
  },
};
