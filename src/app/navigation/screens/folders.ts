export const foldersScreens = {};
