import type { LostItem, PostDetails } from '@nextbell/contract/boards';
import { tokenizeProse } from '../website/proseTokens';
import { findCategory, findField, type PostText } from './postText';

export const LOST_ITEM_TITLE_PATTERN = /失物|招領|拾獲|拾得/;

const CATEGORY_PATTERNS = {
  wallet: /錢包|皮夾|現金/,
  keys: /鑰匙/,
  electronics: /手機|耳機|筆電|平板|充電|行動電源|隨身碟|計算機|airpods|ip(hone|ad)/i,
  card: /學生證|證件|身[分份]證|卡/,
  umbrella: /傘/,
  bottle: /水壺|瓶|杯/,
  clothing: /外套|衣|帽|圍巾|鞋/,
};

export function parseLostItem(text: PostText): PostDetails<LostItem> {
  const dateText = findField(text, ['拾獲日期', '拾獲時間', '拾得日期', '日期']) ?? '';
  const dateToken = tokenizeProse(dateText, text.referenceDate).find(
    token => token.kind === 'date',
  );
  return {
    category: findCategory(CATEGORY_PATTERNS, text.title) ?? 'other',
    description: findField(text, ['物品特徵', '物品描述', '特徵', '物品名稱']),
    foundDate: dateToken?.date ?? null,
    foundLocation: findField(text, ['拾獲地點', '拾得地點', '地點']),
    claimLocation: findField(text, ['領取地點', '認領地點', '保管單位']),
  };
}
