import { recordsData, type RecordsData } from '@nextbell/contract/campus/records';

export const devRecordsData: RecordsData = { ...recordsData };
