export const en = {
  kind: {
    water: 'Water cut',
    power: 'Power cut',
    waterAndPower: 'Water and power cut',
    library: 'Library closed',
  },
  atLocation: '{{event}} at {{location}}',
  libraryHoliday: 'Library closed for {{holiday}}',
  source: { calendar: 'School calendar', city: 'Taipei City, {{time}}' },
  closure: {
    cancelled: 'Classes cancelled',
    unparsed: 'Closure notice to read',
    none: 'No closure announced',
    noneHint: 'For typhoons and other disasters',
    unknown: 'Closure status unknown',
    unknownHint: 'In bad weather, check the official notices',
  },
};
