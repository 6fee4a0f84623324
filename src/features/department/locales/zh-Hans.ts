import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '我的系所',
  call: '电话',
  email: '邮箱',
  website: '网站',
  schoolWebsite: '学校网站',
  news: '系所公告',
  noNews: '这里没有系所公告',
  faculty: '系所师资',
  myTeachers: '我的老师',
  otherTeachers: '其他任课老师',
  portal: '系务系统',
  tool: {
    rooms: '空间借用',
    lockers: '储物柜',
    repairs: '设备报修',
  },
  advisor: {
    title: '我的导师',
    choose: '选择你的导师',
    change: '更改',
    reset: '不指定',
  },
  teacher: {
    title: '教师',
    choose: '请选择一位老师',
    office: '办公室',
    officeHours: '答疑时间',
    syllabusHours: '教学大纲上的答疑时间',
    timetable: '查看课表',
    courses: '你修的课',
    noContact: '没有联系方式',
    noContactHint: '可以查看教学大纲，或询问系办。',
  },
};
