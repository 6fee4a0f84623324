// All syllabuses, books and ISBNs are fictional.

export interface MockTextbook {
  title: string;
  author: string;
  isbn: string;
}

const TEXTBOOKS = {
  dataStructures: {
    title: 'Fundamentals of Data Structures',
    author: 'A. Example',
    isbn: '9789860000016',
  },
  algorithms: { title: '圖解演算法', author: '林示範', isbn: '9789860000023' },
  linearAlgebra: {
    title: 'Linear Algebra Step by Step',
    author: 'B. Sample',
    isbn: '9789860000030',
  },
  digitalLogic: { title: '數位邏輯設計', author: '李測試', isbn: '9789860000047' },
  discreteMaths: { title: '離散數學導論', author: '黃假設', isbn: '9789860000054' },
  art: { title: '藝術與社會十講', author: '何草圖', isbn: '9789860000061' },
} satisfies Record<string, MockTextbook>;

export interface MockSyllabus {
  objectives: string;
  officeHours: string;
  /** One topic per week, separated by `|`. */
  topics: string;
  grading: string;
  textbooks: MockTextbook[];
  references: MockTextbook[];
}

const SYLLABUS_BY_COURSE_NAME: Record<string, Partial<MockSyllabus>> = {
  資料結構: {
    objectives:
      '理解陣列、串列、樹與圖等基本資料結構，能分析其時間與空間複雜度，並為實際問題選擇合適的結構加以實作。',
    topics:
      '課程介紹與複雜度分析|陣列與字串|鏈結串列|堆疊與佇列|遞迴（繳交作業一）|樹與二元樹|二元搜尋樹；期中考複習|期中考|堆積與優先佇列|圖的表示與走訪|最短路徑（繳交作業二）|最小生成樹|排序|雜湊|平衡搜尋樹|期末考|彈性教學：專題實作|彈性教學：成果分享',
    grading: '作業30%、期中考30%、期末考40%',
    textbooks: [TEXTBOOKS.dataStructures],
    references: [TEXTBOOKS.algorithms],
  },
  資料結構實習: { textbooks: [TEXTBOOKS.dataStructures] },
  線性代數: {
    topics:
      '線性方程組|高斯消去法|矩陣運算|反矩陣|行列式（小考一）|向量空間|基底與維度|期中考|期中考檢討；線性轉換|特徵值與特徵向量|對角化（小考二）|內積空間|正交投影|最小平方法|奇異值分解|期末考|彈性教學：線上學習|彈性教學：線上學習',
    grading: '1. 出席：10％\n2. 小考：20％\n3. 期中考：30％\n4. 期末考：40％',
    textbooks: [TEXTBOOKS.linearAlgebra],
  },
  數位邏輯: { textbooks: [TEXTBOOKS.digitalLogic] },
  // The midterm is in week 10, outside the school's exam week.
  離散數學: {
    topics:
      '命題邏輯|述詞邏輯|證明方法|集合與函數|數學歸納法|計數原理|鴿籠原理|遞迴關係|期中考複習|期中考|生成函數|關係|圖論|樹|布林代數|期末考|彈性教學：自主學習|彈性教學：自主學習',
    textbooks: [TEXTBOOKS.discreteMaths],
  },
  藝術與社會: { references: [TEXTBOOKS.art] },
  游泳: { grading: '依出席、學習態度與術科測驗綜合評定。' },
};

/** Project courses have no syllabus. */
export function findSyllabus(courseName: string): MockSyllabus | null {
  if (courseName.includes('專題')) return null;
  return {
    objectives: `認識${courseName}的核心概念與方法，並透過討論與練習應用於實際情境。`,
    officeHours: '週三 14:00–16:00',
    topics:
      '課程介紹|基本概念（一）|基本概念（二）|方法與工具|案例討論|實作練習（繳交作業一）|單元總結|期中考|進階主題（一）|進階主題（二）|分組討論|實作練習（繳交作業二）|應用實例|分組報告|課程總結|期末考|彈性教學：自主學習|彈性教學：自主學習',
    grading: '平時成績(30%)，期中考(30%)，期末考(40%)',
    textbooks: [],
    references: [],
    ...SYLLABUS_BY_COURSE_NAME[courseName],
  };
}
