import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  tagline: '次の授業が、すぐわかる。',
  studentId: '学籍番号',
  password: 'パスワード',
  libraryPassword: '図書館のパスワード（任意）',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  signIn: 'ログイン',
  rejected: '保存済みのパスワードが使えなくなりました。データはすべて残っています。',
  unofficial: '学生が開発した非公式アプリです。大学の公認ではありません。',
  passwordUse: {
    title: 'パスワードの取り扱い',
    phone: {
      title: 'この端末だけに保存',
      body: '端末の安全なキーチェーンに保存され、同期もバックアップもされません。',
    },
    server: {
      title: '大学に中継',
      body: 'ログイン時に暗号化してNextbellのサーバーへ送り、学務システムに渡します。大学との接続が切れたときも同様です。サーバーには保存も記録もされません。',
    },
    lockout: {
      title: '拒否されたら再試行しません',
      body: '大学に拒否されると、ロックを防ぐためNextbellはパスワードを消去し、再入力をお願いします。',
    },
    signOut: {
      title: 'ログアウトで消去',
      body: 'ログアウトすると、パスワードとすべてのデータがこの端末から削除されます。',
    },
  },
};
