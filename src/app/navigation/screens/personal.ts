export const personalScreens = {};
