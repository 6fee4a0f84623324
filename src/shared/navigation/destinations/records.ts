import { defineDestinations } from '../destination';

export const recordsDestinations = defineDestinations({
  grades: {
    path: 'grades',
    titleKey: 'grades.title',
    icon: 'trending-up-outline',
    tone: 'green',
    keywords: 'marks scores average rank midterm 成績 分數 平均 排名 期中',
  },
  gradeAnalysis: {
    path: 'grades/analysis',
    titleKey: 'grades.analysis.title',
    icon: 'stats-chart-outline',
    tone: 'purple',
    keywords: 'distribution retake make up 成績分布 分析 重修 補學分',
  },
  targetAverage: {
    path: 'grades/target',
    titleKey: 'grades.target.title',
    icon: 'flag-outline',
    tone: 'blue',
    keywords: 'calculator goal gpa 目標平均 試算',
  },
  courseEstimate: {
    path: 'grades/estimate',
    titleKey: 'grades.estimate.title',
    icon: 'calculator-outline',
    tone: 'teal',
    keywords: 'calculator final exam weights 單科試算 期末 配分',
  },
  graduation: {
    path: 'graduation',
    titleKey: 'graduation.title',
    icon: 'ribbon-outline',
    tone: 'purple',
    keywords: 'audit credits thresholds general education 畢業 學分 門檻 通識',
  },
  graduationCourses: {
    path: 'graduation/courses',
    titleKey: 'graduation.courses.title',
    icon: 'list-outline',
    tone: 'blue',
  },
  graduationRules: {
    path: 'graduation/curriculum',
    titleKey: 'graduation.rules.title',
    icon: 'book-outline',
    tone: 'purple',
  },
});
