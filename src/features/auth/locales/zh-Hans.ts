import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  tagline: '下一堂在哪里，不用问就知道。',
  studentId: '学号',
  password: '密码',
  libraryPassword: '图书馆密码（选填）',
  showPassword: '显示密码',
  hidePassword: '隐藏密码',
  signIn: '登录',
  rejected: '先前保存的密码已失效，你的数据都还在。',
  unofficial: '由学生开发的非官方 App，未经校方认可。',
  passwordUse: {
    title: '你的密码如何被使用',
    phone: {
      title: '只存在这部手机',
      body: '密码存放在手机的安全钥匙串，不会同步或备份。',
    },
    server: {
      title: '转交给学校',
      body: '登录时，密码会加密传到“下一堂”的服务器，再转交给校务系统；学校连接超时后会再传一次。服务器不会保存或记录密码。',
    },
    lockout: {
      title: '被拒绝后绝不重试',
      body: '学校一旦拒绝这组密码，“下一堂”就会删除它并请你重新输入，以免账号被锁。',
    },
    signOut: {
      title: '退出即清除',
      body: '退出登录会从这部手机移除你的密码和所有数据。',
    },
  },
};
