export const en = { title: 'Map' };
