export const en = { noApp: 'No app on this device can open {{target}}' };
