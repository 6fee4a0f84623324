import { defineDestinations } from '../destination';

export const libraryDestinations = defineDestinations({
  library: {
    path: 'library',
    titleKey: 'library.title',
    icon: 'library-outline',
    tone: 'blue',
    keywords: 'opening hours books 圖書館 開館 閉館',
  },
  /** Accepts `tab`: `loans`, `holds` or `history`. */
  libraryLoans: {
    path: 'library/loans',
    titleKey: 'library.loans.title',
    icon: 'book-outline',
    tone: 'orange',
    keywords: 'renew holds due overdue history 借閱 續借 預約書 逾期',
  },
  /** Accepts `query`. */
  librarySearch: {
    path: 'library/search',
    titleKey: 'library.search.title',
    icon: 'search-outline',
    tone: 'purple',
    keywords: 'catalogue library books 館藏 查詢 找書',
  },
  libraryScan: {
    path: 'library/scan',
    titleKey: 'library.scan.title',
    icon: 'scan-outline',
    tone: 'green',
    keywords: 'isbn barcode 掃描 條碼',
  },
  /** Accepts `id` or `isbn`. */
  libraryBook: {
    path: 'library/book',
    titleKey: 'library.book.title',
    icon: 'book-outline',
    tone: 'blue',
  },
  libraryCard: {
    path: 'library/card',
    titleKey: 'library.card.title',
    icon: 'barcode-outline',
    tone: 'blue',
    keywords: 'qr barcode borrow 借書證 條碼',
  },
  libraryPassword: {
    path: 'library/password',
    titleKey: 'library.password.title',
    icon: 'key-outline',
    tone: 'yellow',
  },
  /** Accepts `date` (`YYYY-MM-DD`), and `start` and `end` (`HH:mm`). */
  rooms: {
    path: 'rooms',
    titleKey: 'rooms.title',
    icon: 'time-outline',
    tone: 'teal',
    keywords: 'study discussion room booking reserve 討論室 空間 預約',
  },
});
