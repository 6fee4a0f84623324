import type { Club, PostDetails } from '@nextbell/contract/boards';
import { findCategory, findField, listNamedCampusIds, type PostText } from './postText';

const MAX_INTRODUCTION_LENGTH = 120;

const CATEGORY_PATTERNS = {
  music: /音樂|吉他|合唱|[管弦國]樂|熱音|鋼琴/,
  sports: /體育|體能|運動|球|登山|攀岩|武術|跆拳/,
  arts: /藝|攝影|舞|戲劇|電影|動漫|書法/,
  service: /服務|志工|關懷/,
  academic: /學術|研究|程式|辯論|語/,
};

export function parseClub(text: PostText): PostDetails<Club> {
  const description =
    findField(text, ['社團簡介', '社團宗旨', '簡介', '宗旨']) ??
    text.lines.find(line => !/[:：]/.test(line));
  const firstSentence = description?.split(/。|(?<=[！!])/)[0];
  return {
    category:
      findCategory(CATEGORY_PATTERNS, text.title) ??
      findCategory(CATEGORY_PATTERNS, findField(text, ['社團屬性', '類別']) ?? '') ??
      'other',
    introduction: firstSentence?.slice(0, MAX_INTRODUCTION_LENGTH) || null,
    meetingTime: findField(text, ['社課時間', '活動時間']),
    campusIds: listNamedCampusIds(findField(text, ['校區', '社課地點', '地點']) ?? text.title),
  };
}
