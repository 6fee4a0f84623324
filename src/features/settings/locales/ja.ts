import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '設定',
  student: '学生',
  profileUnavailable: '大学から学籍情報を読み取れませんでした。',
  display: '表示',
  appearance: {
    title: '外観',
    light: 'ライト',
    dark: 'ダーク',
  },
  day: '毎日の設定',
  about: 'このアプリについて',
  version: 'Nextbell {{version}}',
  personalization: 'カスタマイズ',
  security: 'プライバシーと安全',
  theme: {
    title: '色とアイコン',
    color: 'テーマカラー',
    icon: 'アプリアイコン',
    iconRestart: 'アイコンを変えるとNextbellが閉じます。アプリ一覧から開き直してください。',
    colors: {
      green: '緑',
      teal: '青緑',
      blue: '青',
      purple: '紫',
      pink: 'ピンク',
      orange: 'オレンジ',
    },
    icons: {
      Default: 'クラシック',
      Midnight: '真夜中',
      Violet: 'すみれ',
      Sunset: '夕焼け',
    },
  },
  permissions: {
    title: '権限',
    summary: '{{totalCount}}件中{{grantedCount}}件を許可',
    hint: 'すべて任意です。Nextbellは必要なときだけ許可を求めます。',
    states: {
      granted: '許可',
      limited: '一部許可',
      denied: '拒否',
      undetermined: 'オフ',
      unavailable: '利用不可',
    },
    notifications: {
      title: '通知',
      reason: '授業・締切・休校のお知らせ',
    },
    location: {
      title: '位置情報',
      reason: '距離、経路、図書館到着時の通知',
    },
    camera: {
      title: 'カメラ',
      reason: '授業の写真、本のバーコード、QRコード',
    },
    photos: {
      title: '写真',
      reason: '授業の写真の取り込みと画像の保存',
    },
    calendar: {
      title: 'カレンダー',
      reason: '時間割の書き出し',
    },
  },
  privacy: {
    title: 'プライバシー',
    summary: 'データはあなたのものです',
    hint: 'Nextbellには広告も独自の利用分析もありません。',
    phone: {
      title: 'この端末',
      body: 'パスワード、時間割、成績、写真、自宅の位置。ログアウトすると消去されます。',
    },
    cloud: {
      title: 'クラウド',
      body: 'タスク、試験、ノート、仮の科目、カードの順序、お気に入り、保存した項目は、端末間の同期のためGoogle Firebaseに保存されます。',
    },
    server: {
      title: '中継のみ',
      body: '大学と図書館の記録はNextbellのサーバーを経由しますが、保存されません。',
    },
    google: {
      title: 'Googleのツール',
      body: '地図・翻訳・スキャンはGoogleのライブラリを使用し、利用データがGoogleに送信される場合があります。',
    },
    deletion: {
      action: 'クラウドのデータを削除',
      title: 'クラウドのデータを削除しますか？',
      message:
        'タスクやノートなど同期済みの内容が、クラウドとすべての端末から削除されます。元に戻せません。大学の記録には影響しません。',
      confirm: '完全に削除',
      done: 'クラウドのデータを削除しました',
    },
  },
  licenses: {
    title: 'ライセンスと出典',
    data: 'データ',
    software: 'オープンソース',
    openData: '政府オープンデータライセンス1.0',
    sources: {
      school: '科目・学年暦・ニュース',
      transit: '自転車・バス・MRT',
      weather: '天気',
      air: '空気の質',
      closures: '休校',
      hygiene: '衛生評価',
      map: 'キャンパスの地図',
    },
  },
  feedback: {
    title: 'ご意見',
    field: '困ったことや、ほしい機能は？',
    tooLong: '{{maxLength}}文字以内にしてください',
    preview: '送信される内容',
    note: '氏名・学籍番号・記録が添付されることはありません。',
    subject: 'Nextbellへのご意見',
    heading: '改善にご協力ください',
    sendMail: 'メールで送る',
    share: '意見を共有',
  },
  signOut: {
    action: 'ログアウト',
    title: 'Nextbellからログアウトしますか？',
    message:
      'パスワードと、Nextbellがこの端末に保存した内容をすべて消去します。同期済みのタスクとノートは再ログインで戻ります。',
    localOnly: 'この端末だけにあるもの',
    export: 'コピーを書き出す',
    confirm: 'ログアウトして消去',
  },
};
