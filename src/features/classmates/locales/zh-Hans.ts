import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '同学课表',
  unnamed: '同学',
  view: {
    code: '我的二维码',
    scan: '扫描',
    compare: '比对',
  },
  localData_other: '{{count}} 位同学的课表',
  code: {
    label: '我的课表二维码',
    hint: '{{term}} 学期有课的时段',
    nickname: '昵称',
    tooLong: '最多 {{max}} 个字',
    containsId: '昵称请不要包含学号',
    includeNames: '包含课程名称',
    privacy: '二维码不含你的学号，也不会经过任何服务器。',
    oversizeTitle: '内容太多，放不进二维码',
    oversizeMessage: '关闭课程名称就能缩小。',
  },
  scan: {
    hint: '将相机对准同学手机上的二维码。',
    added: '已加入{{name}}',
    foreign: '这不是“下一堂”的课表二维码',
    damaged: '这个二维码已损毁，请同学再出示一次。',
    oversize: '这个二维码太大，不是有效的课表',
    newerVersion: '请更新“下一堂”以读取这个二维码',
    otherTerm: '这是其他学期的二维码，请同学提供新的。',
    listFull: '最多可保留 {{max}} 位同学，请先移除一位。',
  },
  compare: {
    emptyTitle: '找出大家都有空的时间',
    emptyMessage: '扫描同学的二维码，就能看到共同空闲。',
    scan: '扫描二维码',
    freePeriods: '共同空闲',
    noFreePeriods: '白天没有共同空闲，取消勾选某位同学再试试。',
    bookRoom: '预约讨论室',
    week: '谁有课',
    people: '比对对象',
    me: '我',
    allFree: '都有空',
    outdated: '这是 {{term}} 学期的课表，请重新扫描。',
    remove: '移除{{name}}',
    removed: '已移除{{name}}',
  },
};
