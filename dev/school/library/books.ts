import { appendIsbn13CheckDigit } from '@nextbell/contract/isbn';
import { HTTPException } from 'hono/http-exception';

// All books, people and ISBNs are fictional.

export const BOAI_STACKS = '博愛館 3F 書庫';
const TIANMU_STACKS = '天母館 書庫';

export interface MockCopy {
  location: string;
  status: string;
}

export interface MockBook {
  id: string;
  title: string;
  author: string;
  year: string;
  isbn: string;
  subject: string;
  callNumber: string;
  copies: MockCopy[];
}

const ON_SHELF: MockCopy = { location: BOAI_STACKS, status: '書在館' };
const AT_TIANMU: MockCopy = { location: TIANMU_STACKS, status: '書在館' };
const IN_PROCESSING: MockCopy = { location: BOAI_STACKS, status: '整理中' };
const ON_HOLD_SHELF: MockCopy = { location: BOAI_STACKS, status: '預約保留' };

function createLentCopy(dueDate: string): MockCopy {
  return { location: BOAI_STACKS, status: `外借 / ${dueDate}` };
}

type BookRow = [title: string, author: string, subject: string, copies: MockCopy[], isbn?: string];

const BOOK_ROWS: BookRow[] = [
  [
    'Fundamentals of Data Structures',
    'A. Example',
    '資料結構',
    [ON_SHELF, createLentCopy('2026-11-03'), AT_TIANMU],
    '9789860000016',
  ],
  [
    '圖解演算法',
    '林示範',
    '演算法',
    [createLentCopy('2026-10-29'), IN_PROCESSING],
    '9789860000023',
  ],
  ['Linear Algebra Step by Step', 'B. Sample', '線性代數', [ON_SHELF], '9789860000030'],
  // Cataloged under its ISBN-10 only.
  ['數位邏輯設計', '李測試', '電路', [ON_SHELF, ON_SHELF], '9860000042'],
  ['藝術與社會十講', '何草圖', '藝術社會學', [AT_TIANMU], '9789860000061'],
  ['作業系統的第一堂課', '周樣本', '作業系統', [createLentCopy('2026-10-23')]],
  ['城南散步地圖', '許虛構', '臺北市', [createLentCopy('2026-10-24')]],
  ['The Quiet Compiler', 'B. Placeholder', '編譯器', [createLentCopy('2026-11-12')]],
  ['給初學者的機率論', '鄭假名', '機率', [ON_HOLD_SHELF]],
  ['雨季的圖書館', '吳杜撰', '小說', [createLentCopy('2026-11-06')]],
  ['C++ & <Templates>: "a guide" to 100% of TCP/IP', 'O’Example', '網路', [ON_SHELF]],
  ...Array.from({ length: 24 }, (_, index): BookRow => [
    `程式設計練習 第 ${index + 1} 冊`,
    '範例編輯部',
    '電腦程式設計',
    [ON_SHELF],
  ]),
];

export const BOOKS: MockBook[] = BOOK_ROWS.map(([title, author, subject, copies, isbn], index) => ({
  id: String(1001 + index),
  title,
  author,
  subject,
  copies,
  year: String(2025 - (index % 8)),
  isbn: isbn ?? appendIsbn13CheckDigit(`978986999${100 + index}`),
  callNumber: `312.${index + 11} ${8400 + index * 7}`,
}));

export function getBook(id: string | undefined): MockBook {
  const book = BOOKS.find(candidate => candidate.id === id);
  if (!book) throw new HTTPException(404);
  return book;
}

export function getBarcode(bookId: string, copyIndex = 0): string {
  return `C${bookId}${copyIndex + 1}`;
}
