import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  kind: {
    water: '断水',
    power: '停電',
    waterAndPower: '断水・停電',
    library: '図書館休館',
  },
  atLocation: '{{location}}：{{event}}',
  libraryHoliday: '{{holiday}}のため図書館休館',
  source: {
    calendar: '学年暦',
    city: '台北市、{{time}}',
  },
  closure: {
    cancelled: '休講',
    unparsed: '休校情報を確認してください',
    none: '休校の発表なし',
    noneHint: '台風などの災害時に表示',
    unknown: '休校状況は不明',
    unknownHint: '悪天候の際は公式発表を確認してください',
  },
};
