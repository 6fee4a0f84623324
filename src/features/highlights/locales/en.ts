export const en = {
  title: 'Highlights',
  options: 'More options',
  notice: 'Notice',
  noDate: 'See the notice for the date',
  dismiss: 'Dismiss from Today',
  dismissed: 'Highlight dismissed',
};
