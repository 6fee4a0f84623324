import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'クラスメイト',
  unnamed: 'クラスメイト',
  view: {
    code: 'マイQR',
    scan: 'スキャン',
    compare: '比較',
  },
  localData_other: 'クラスメイト{{count}}人の時間割',
  code: {
    label: '自分の時間割コード',
    hint: '{{term}}学期の予定がある時間',
    nickname: 'ニックネーム',
    tooLong: '{{max}}文字以内にしてください',
    containsId: 'ニックネームに学籍番号を含めないでください',
    includeNames: '科目名を含める',
    privacy: 'コードに学籍番号は含まれず、サーバーも経由しません。',
    oversizeTitle: 'コードに収まりません',
    oversizeMessage: '科目名をオフにすると小さくなります。',
  },
  scan: {
    hint: '相手の端末のコードにカメラを向けてください。',
    added: '{{name}}を追加しました',
    foreign: 'Nextbellの時間割コードではありません',
    damaged: 'コードが破損しています。もう一度表示してもらってください。',
    oversize: '時間割のコードとしては大きすぎます',
    newerVersion: '読み取るにはNextbellを更新してください',
    otherTerm: '別の学期のコードです。新しいものをもらってください。',
    listFull: '保存できるのは{{max}}人までです。先に1人削除してください。',
  },
  compare: {
    emptyTitle: '全員の都合が合う時間を探す',
    emptyMessage: 'コードをスキャンすると、共通の空きコマがわかります。',
    scan: 'コードをスキャン',
    freePeriods: '共通の空きコマ',
    noFreePeriods: '日中に共通の空きコマがありません。誰かのチェックを外してみてください。',
    bookRoom: '部屋を予約',
    week: '予定がある人',
    people: '比較する相手',
    me: '自分',
    allFree: '全員空き',
    outdated: '{{term}}学期のものです。新しいコードをスキャンしてください。',
    remove: '{{name}}を削除',
    removed: '{{name}}を削除しました',
  },
};
