export const en = { title: 'Campus', study: 'Study', getAround: 'Get around', life: 'Campus life' };
