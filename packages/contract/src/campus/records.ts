export interface RecordsData {
  /** Where the school takes leave requests if the SIS menu has no leave page. */
  leaveSiteUrl: string;
  /** The index of the yearly curriculum handbooks. */
  handbookUrl: string;
}

export const recordsData: RecordsData = {
  leaveSiteUrl: 'https://portal.utaipei.edu.tw',
  handbookUrl: 'https://curr.utaipei.edu.tw/p/412-1032-5.php',
};
