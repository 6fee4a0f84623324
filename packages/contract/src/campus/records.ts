export type RecordsData = object;

export const recordsData: RecordsData = {};
