export const en = {
  title: 'Campus',
  closureStatus: 'Closure status',
  study: 'Study',
  getAround: 'Get around',
  life: 'Campus life',
};
