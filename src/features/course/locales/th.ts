import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'รายวิชา',
  tabs: { info: 'ข้อมูล', syllabus: 'แผนสอน', folder: 'แฟ้ม', tasks: 'งาน' },
  nextClass: 'คาบถัดไป',
  listedRoom: 'มหาวิทยาลัยระบุ {{room}}',
  estimate: 'คำนวณ',
  notices: 'ประกาศที่เกี่ยวข้อง',
  choose: 'เลือกวิชา',
  notFound: 'วิชานี้ไม่อยู่ในตารางเรียนของคุณ',
  syllabus: {
    objectives: 'วัตถุประสงค์',
    grading: 'การวัดผล',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: 'กลางภาค',
      final: 'ปลายภาค',
      homework: 'การบ้าน',
      quizzes: 'สอบย่อย',
      attendance: 'เข้าเรียน',
      coursework: 'คะแนนเก็บ',
    },
    weeklyPlan: 'แผนรายสัปดาห์',
    thisWeek: 'สัปดาห์นี้',
    officeHours: 'เวลาเข้าพบ: {{hours}}',
    unpublished: 'ยังไม่มีแผนการสอน',
    unpublishedMessage: 'อาจารย์ยังไม่เผยแพร่ ดึงลงเพื่อตรวจอีกครั้ง',
    textbooks: {
      title: 'ตำราเรียน',
      count_other: '{{count}} เล่ม',
      required: 'ตำราหลัก',
      furtherReading: 'อ่านเพิ่มเติม',
      syllabusesRead: 'อ่านแผนการสอนแล้ว {{readCount}}/{{totalCount}}',
      byCourse: 'ตามวิชา',
      none: 'ไม่ได้ระบุหนังสือ',
    },
  },
};
