export const en = {
  title: 'Clubs',
  tab: { clubs: 'Clubs', exchange: 'Exchange', chat: 'Chat groups' },
  search: 'Search clubs',
  empty: 'Looking for a club?',
  emptyHint:
    'Nextbell has no club list from the school. The student association is a good place to ask.',
  association: 'Student association',
  noExchange: 'No exchange notices',
  noExchangeHint: 'The steps and documents are under Forms and FAQs.',
  chat: {
    warning: 'Not run by the school or Nextbell',
    warningHint: 'Never share your password or ID number in a group.',
    unofficial: 'Unofficial',
    empty: 'Keep your groups here',
    emptyHint: 'Add the invite links of your class, hall or club. Only you see them.',
    add: 'Add a group',
    name: 'Group name',
    link: 'Invite link',
    invalidLink: 'Paste a web link, starting with https://',
  },
};
