export const campusLifeScreens = {};
