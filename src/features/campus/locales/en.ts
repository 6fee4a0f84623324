export const en = { title: 'Campus', getAround: 'Get around' };
