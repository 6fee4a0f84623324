import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '设置',
  student: '同学',
  profileUnavailable: '目前无法从学校读取你的学籍信息。',
  display: '显示',
  appearance: {
    title: '外观',
    light: '浅色',
    dark: '深色',
  },
  day: '你的一天',
  about: '关于',
  version: '下一堂 {{version}}',
  personalization: '个性化',
  security: '隐私与安全',
  theme: {
    title: '颜色与图标',
    color: '主题色',
    icon: 'App 图标',
    iconRestart: '更换图标会关闭“下一堂”，请从应用列表重新打开。',
    colors: {
      green: '绿色',
      teal: '青色',
      blue: '蓝色',
      purple: '紫色',
      pink: '粉红',
      orange: '橙色',
    },
    icons: {
      Default: '经典',
      Midnight: '午夜',
      Violet: '紫罗兰',
      Sunset: '夕阳',
    },
  },
  permissions: {
    title: '权限',
    summary: '{{totalCount}} 项中已允许 {{grantedCount}} 项',
    hint: '每一项都可以不开，“下一堂”只在功能需要时才会询问。',
    states: {
      granted: '已允许',
      limited: '部分允许',
      denied: '已拒绝',
      undetermined: '未开启',
      unavailable: '无法使用',
    },
    notifications: {
      title: '通知',
      reason: '上课、截止日和停课提醒',
    },
    location: {
      title: '位置',
      reason: '距离、路线和到馆提醒',
    },
    camera: {
      title: '相机',
      reason: '课堂照片、书籍条码和二维码',
    },
    photos: {
      title: '照片',
      reason: '导入课堂照片和保存图片',
    },
    calendar: {
      title: '日历',
      reason: '导出你的课表',
    },
  },
  privacy: {
    title: '隐私',
    summary: '你的数据属于你',
    hint: '“下一堂”没有广告，本身也不做使用分析。',
    phone: {
      title: '在这部手机',
      body: '你的密码、课表、成绩、照片和住处位置。退出登录就会清除。',
    },
    cloud: {
      title: '在云端',
      body: '待办、考试、笔记、试排课程、卡片顺序、收藏和收藏的消息存放在 Google Firebase，用来同步你的设备。',
    },
    server: {
      title: '只经过，不保存',
      body: '你的校务和图书馆数据会经过“下一堂”的服务器，但不会被保存。',
    },
    google: {
      title: 'Google 的工具',
      body: '地图、翻译和扫描使用 Google 的程序库，可能会发送使用数据给 Google。',
    },
    deletion: {
      action: '删除我的云端数据',
      title: '要删除云端数据吗？',
      message:
        '所有同步的内容（包括待办和笔记）都会从云端和你的每一台设备删除，而且无法撤销。学校的记录不受影响。',
      confirm: '永久删除',
      done: '已删除你的云端数据',
    },
  },
  licenses: {
    title: '授权与数据来源',
    data: '数据来源',
    software: '开源软件',
    openData: '政府资料开放授权条款第 1 版',
    sources: {
      school: '课程、校历和消息',
      transit: '单车、公交和捷运',
      weather: '天气',
      air: '空气质量',
      closures: '停课信息',
      hygiene: '卫生评级',
      map: '校园地图',
    },
  },
  feedback: {
    title: '意见反馈',
    field: '遇到什么问题，或希望有什么功能？',
    tooLong: '最多 {{maxLength}} 个字',
    preview: '实际发送的内容',
    note: '不会附上你的姓名、学号或任何记录。',
    subject: '下一堂意见反馈',
    heading: '帮助我们做得更好',
    sendMail: '用电子邮件发送',
    share: '分享意见',
  },
  signOut: {
    action: '退出登录',
    title: '要退出“下一堂”吗？',
    message:
      '这会清除你的密码和“下一堂”存在这部手机的所有数据。已同步的待办和笔记，再次登录就会回来。',
    localOnly: '只存在这部手机',
    export: '导出备份',
    confirm: '退出并清除',
  },
};
