import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: 'เครือข่าย',
  username: 'ชื่อผู้ใช้',
  serverCheck: 'ตรวจใบรับรองของ {{server}} ก่อนส่งรหัสผ่าน',
  setUp: 'ตั้งค่า Wi-Fi',
  otherPassword: 'ใช้รหัสผ่านอื่น',
  password: 'รหัสผ่าน Wi-Fi',
  passwordUse: 'ส่งไปที่การตั้งค่า Wi-Fi ของเครื่องเท่านั้น',
  result: {
    saved: { title: 'บันทึกเครือข่ายแล้ว', message: 'เครื่องจะเชื่อมต่อเองเมื่อมีสัญญาณ' },
    cancelled: { title: 'ยังไม่ได้บันทึก', message: 'ลองอีกครั้ง และกดยอมรับเมื่อเครื่องถาม' },
    unsupported: { title: 'ต้องใช้ Android 11 ขึ้นไป', message: 'ทำตามคู่มือด้านล่าง' },
    failed: { title: 'บันทึกเครือข่ายไม่ได้', message: 'ลองอีกครั้ง หรือทำตามคู่มือด้านล่าง' },
  },
  noNetwork: {
    title: 'เชื่อมต่อตามคู่มือ',
    message: 'การตั้งค่าในแตะเดียวต้องใช้ใบรับรองเครือข่ายของมหาวิทยาลัย ซึ่ง Nextbell ไม่มี',
  },
  guides: 'คู่มือ',
  guide: {
    campus: { title: 'เครือข่ายมหาวิทยาลัย', summary: 'ทำได้ในการตั้งค่าของเครื่อง' },
    eduroam: { title: 'eduroam', summary: 'ที่มหาวิทยาลัยทั่วโลก' },
    tanet: { title: 'TANetRoaming', summary: 'ที่สถานศึกษาอื่นในไต้หวัน' },
    public: { title: 'Wi-Fi สาธารณะ', summary: 'ในสถานี ห้องสมุด และคาเฟ่' },
  },
  step: {
    askSchool: 'ขอชื่อเครือข่ายและชื่อเซิร์ฟเวอร์จากมหาวิทยาลัย',
    askRoaming: 'ถามมหาวิทยาลัยว่าบัญชีโรมมิงได้ไหม และใช้โดเมนอะไร',
    chooseCampus: 'เลือกเครือข่ายนั้นในการตั้งค่า Wi-Fi ของเครื่อง',
    chooseEduroam: 'เลือก eduroam ในการตั้งค่า Wi-Fi ของเครื่อง',
    chooseTanet: 'เลือก TANetRoaming ในการตั้งค่า Wi-Fi ของเครื่อง',
    choosePublic: 'ดูชื่อเครือข่ายจากป้ายหรือถามพนักงาน แล้วเชื่อมต่อ',
    enterAccount: 'กรอกบัญชีและรหัสผ่านมหาวิทยาลัย',
    enterRoamingAccount: 'กรอกบัญชีเป็น รหัสนักศึกษา@โดเมน และรหัสผ่าน',
    certificateIos: 'แตะ “เชื่อถือ” เฉพาะเมื่อใบรับรองตรงกับที่มหาวิทยาลัยประกาศ',
    certificateAndroid: 'เลือกใบรับรอง CA ที่มหาวิทยาลัยระบุ และกรอกชื่อเซิร์ฟเวอร์ในช่องโดเมน',
    openPortal: 'รอหน้าเข้าสู่ระบบ หรือเปิดเว็บใดก็ได้เพื่อเรียกขึ้นมา',
    keepPassword: 'ยอมรับข้อกำหนด อย่ากรอกรหัสผ่านมหาวิทยาลัยที่นี่',
  },
  warning: {
    certificate: { title: 'อย่าข้ามการตรวจใบรับรอง', message: 'เครือข่ายปลอมที่ชื่อเหมือนกันอาจขโมยรหัสผ่านได้' },
    openNetwork: { title: 'เครือข่ายนี้ไม่เข้ารหัส', message: 'กรอกรหัสผ่านเฉพาะหน้าที่ขึ้นต้นด้วย https' },
  },
};
