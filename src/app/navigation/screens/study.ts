export const studyScreens = {};
