import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: '网络',
  username: '账号',
  serverCheck: '发送密码前会先验证 {{server}} 的证书',
  setUp: '设置 Wi-Fi',
  otherPassword: '改用其他密码',
  password: 'Wi-Fi 密码',
  passwordUse: '密码只会交给手机的 Wi-Fi 设置。',
  result: {
    saved: {
      title: '已保存网络',
      message: '进入信号范围后，手机会自动连接。',
    },
    cancelled: {
      title: '尚未保存',
      message: '请再试一次，并在手机询问时同意。',
    },
    unsupported: {
      title: '需要 Android 11 以上版本',
      message: '请按下方教程设置。',
    },
    failed: {
      title: '无法保存网络',
      message: '请再试一次，或按下方教程设置。',
    },
  },
  noNetwork: {
    title: '按教程连接',
    message: '一键设置需要学校的网络证书，“下一堂”没有这份证书。',
  },
  guides: '连接教程',
  guide: {
    campus: {
      title: '校园网络',
      summary: '在手机设置中手动连接',
    },
    eduroam: {
      title: 'eduroam',
      summary: '在世界各地的大学使用',
    },
    tanet: {
      title: 'TANetRoaming',
      summary: '在台湾其他学校使用',
    },
    public: {
      title: '公共 Wi-Fi',
      summary: '车站、图书馆与咖啡店',
    },
  },
  step: {
    askSchool: '向学校获取网络名称与服务器名称。',
    askRoaming: '向学校确认账号能否漫游，并获取域名。',
    chooseCampus: '在手机的 Wi-Fi 设置中选择该网络。',
    chooseEduroam: '在手机的 Wi-Fi 设置中选择 eduroam。',
    chooseTanet: '在手机的 Wi-Fi 设置中选择 TANetRoaming。',
    choosePublic: '先看告示或询问店员确认网络名称，再连接。',
    enterAccount: '输入学校账号与密码。',
    enterRoamingAccount: '账号输入“学号@域名”，再输入密码。',
    certificateIos: '证书与学校公布的相符，才点“信任”。',
    certificateAndroid: '选择学校指定的 CA 证书，并在域名栏填入服务器名称。',
    openPortal: '等候登录页出现，或打开任一网站让它跳出。',
    keepPassword: '同意使用条款。切勿在这里输入学校密码。',
  },
  warning: {
    certificate: {
      title: '切勿跳过证书验证',
      message: '同名的假网络可能窃取你的密码。',
    },
    openNetwork: {
      title: '这个网络没有加密',
      message: '只在 https 开头的网页输入密码。',
    },
  },
};
