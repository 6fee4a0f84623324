import type { FacultyMember, PostDetails } from '@nextbell/contract/boards';
import { collapseWhitespace } from '../parsing/html';
import { EMAIL_PATTERN } from '../website/articleSpans';
import { findField, parseVenueRoom, type PostText } from './postText';

const RANK_PATTERN =
  /(?:專任|兼任|專案|特聘|講座|客座|名譽)*(?:助理教授|副教授|教授|講師|老師)(?:兼\S*?(?:主任|長))?/;
const PHONE_NUMBER_PATTERN = /\(?0\d{1,3}\)?[\s-]?\d{3,4}[\s-]?\d{3,4}/;
const EXTENSION_PATTERN = /(?:分機|轉|#|ext\.?)[\s:]*(\d{2,6})/i;

export function parseFacultyMember(text: PostText): PostDetails<FacultyMember> {
  const office = findField(text, ['研究室', '辦公室']);
  const phoneText = findField(text, ['聯絡電話', '連絡電話', '電話'])?.normalize('NFKC') ?? '';
  const extensionText = findField(text, ['校內分機', '分機'])?.normalize('NFKC') ?? '';
  const emailText = findField(text, ['電子郵件', '電子信箱', '信箱', 'E-mail', 'Email']) ?? '';
  const nameInTitle = collapseWhitespace(
    text.title.replace(RANK_PATTERN, '').replace(/[(（【]\s*[)）】]/, ''),
  );
  return {
    name: findField(text, ['姓名']) ?? (nameInTitle || text.title),
    rank: findField(text, ['職稱']) ?? RANK_PATTERN.exec(text.title)?.[0] ?? null,
    office,
    room: parseVenueRoom(office ?? ''),
    officeHours: findField(text, ['Office Hours', 'Office Hour', '晤談時間', '請益時間']),
    phoneNumber: PHONE_NUMBER_PATTERN.exec(phoneText)?.[0] ?? null,
    extension: EXTENSION_PATTERN.exec(`${phoneText} #${extensionText}`)?.[1] ?? null,
    email: EMAIL_PATTERN.exec(emailText.normalize('NFKC'))?.[0] ?? null,
    expertise: findField(text, ['研究專長', '研究領域', '專長']),
    advisedClassNames: findField(text, ['導師班級'])?.split(/[、,，\s]+/) ?? [],
  };
}
