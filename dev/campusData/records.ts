import type { RecordsData } from '@nextbell/contract/campus/records';
import { SCHOOL_URL } from '../environment';

export const devRecordsData: RecordsData = {
  leaveSiteUrl: `${SCHOOL_URL}/pages/leave`,
  handbookUrl: `${SCHOOL_URL}/pages/handbooks`,
};
