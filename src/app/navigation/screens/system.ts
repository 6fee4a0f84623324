export const systemScreens = {};
