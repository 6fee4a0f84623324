import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: 'ネットワーク',
  username: 'ユーザー名',
  serverCheck: 'パスワード送信前に{{server}}の証明書を確認します',
  setUp: 'Wi-Fiを設定',
  otherPassword: '別のパスワードを使う',
  password: 'Wi-Fiのパスワード',
  passwordUse: '端末のWi-Fi設定にだけ渡されます。',
  result: {
    saved: {
      title: 'ネットワークを保存しました',
      message: '圏内に入ると自動で接続します。',
    },
    cancelled: {
      title: '保存されませんでした',
      message: '再試行し、端末の確認で許可してください。',
    },
    unsupported: {
      title: 'Android 11以降が必要です',
      message: '下のガイドに従ってください。',
    },
    failed: {
      title: 'ネットワークを保存できませんでした',
      message: '再試行するか、下のガイドに従ってください。',
    },
  },
  noNetwork: {
    title: 'ガイドを見て接続',
    message: 'ワンタップ設定には大学のネットワーク証明書が必要ですが、Nextbellにはありません。',
  },
  guides: 'ガイド',
  guide: {
    campus: {
      title: '学内ネットワーク',
      summary: '端末の設定から接続',
    },
    eduroam: {
      title: 'eduroam',
      summary: '世界各地の大学で',
    },
    tanet: {
      title: 'TANetRoaming',
      summary: '台湾のほかの学校で',
    },
    public: {
      title: '公衆Wi-Fi',
      summary: '駅・図書館・カフェで',
    },
  },
  step: {
    askSchool: 'ネットワーク名とサーバー名を大学に確認します。',
    askRoaming: 'ローミングの可否とドメインを大学に確認します。',
    chooseCampus: '端末のWi-Fi設定でそのネットワークを選びます。',
    chooseEduroam: '端末のWi-Fi設定でeduroamを選びます。',
    chooseTanet: '端末のWi-Fi設定でTANetRoamingを選びます。',
    choosePublic: '掲示やスタッフでネットワーク名を確かめてから接続します。',
    enterAccount: '大学のアカウントとパスワードを入力します。',
    enterRoamingAccount: '「学籍番号@ドメイン」とパスワードを入力します。',
    certificateIos: '証明書が大学の公開するものと一致する場合だけ「信頼」をタップします。',
    certificateAndroid: '大学指定のCA証明書を選び、ドメインにサーバー名を入力します。',
    openPortal: 'ログインページを待つか、任意のサイトを開いて表示させます。',
    keepPassword: '規約に同意します。大学のパスワードは絶対に入力しないでください。',
  },
  warning: {
    certificate: {
      title: '証明書の確認は省略しないでください',
      message: '同名の偽ネットワークにパスワードを盗まれる恐れがあります。',
    },
    openNetwork: {
      title: 'このネットワークは暗号化されていません',
      message: 'パスワードはhttpsで始まるページでのみ入力してください。',
    },
  },
};
