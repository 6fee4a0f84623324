import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: '網路',
  username: '帳號',
  serverCheck: '送出密碼前會先驗證 {{server}} 的憑證',
  setUp: '設定 Wi-Fi',
  otherPassword: '改用其他密碼',
  password: 'Wi-Fi 密碼',
  passwordUse: '密碼只會交給手機的 Wi-Fi 設定。',
  result: {
    saved: { title: '已儲存網路', message: '進入訊號範圍後，手機會自動連線。' },
    cancelled: { title: '尚未儲存', message: '請再試一次，並在手機詢問時同意。' },
    unsupported: { title: '需要 Android 11 以上版本', message: '請依下方教學設定。' },
    failed: { title: '無法儲存網路', message: '請再試一次，或依下方教學設定。' },
  },
  noNetwork: {
    title: '依教學連線',
    message: '一鍵設定需要學校的網路憑證，「下一堂」沒有這份憑證。',
  },
  guides: '連線教學',
  guide: {
    campus: { title: '校園網路', summary: '在手機設定中手動連線' },
    eduroam: { title: 'eduroam', summary: '在世界各地的大學使用' },
    tanet: { title: 'TANetRoaming', summary: '在臺灣其他學校使用' },
    public: { title: '公共 Wi-Fi', summary: '車站、圖書館與咖啡店' },
  },
  step: {
    askSchool: '向學校取得網路名稱與伺服器名稱。',
    askRoaming: '向學校確認帳號能否漫遊，並取得網域名稱。',
    chooseCampus: '在手機的 Wi-Fi 設定中選擇該網路。',
    chooseEduroam: '在手機的 Wi-Fi 設定中選擇 eduroam。',
    chooseTanet: '在手機的 Wi-Fi 設定中選擇 TANetRoaming。',
    choosePublic: '先看告示或詢問店員確認網路名稱，再連線。',
    enterAccount: '輸入學校帳號與密碼。',
    enterRoamingAccount: '帳號輸入「學號@網域」，再輸入密碼。',
    certificateIos: '憑證與學校公布的相符，才點「信任」。',
    certificateAndroid: '選擇學校指定的 CA 憑證，並在網域欄填入伺服器名稱。',
    openPortal: '等候登入頁出現，或開啟任一網站讓它跳出。',
    keepPassword: '同意使用條款。切勿在這裡輸入學校密碼。',
  },
  warning: {
    certificate: { title: '切勿略過憑證驗證', message: '同名的假網路可能竊取你的密碼。' },
    openNetwork: { title: '這個網路沒有加密', message: '只在 https 開頭的網頁輸入密碼。' },
  },
};
