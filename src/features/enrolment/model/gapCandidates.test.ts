import { beforeAll, expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { createOffering } from '../../../../test/support/offerings';
import { listOpenGaps } from './gapCandidates';

const NO_GAPS = { categories: [], fields: [], courses: [], countedSubjectIds: new Set() };
const ARTS_GAP = { name: { zh: '藝術與美感' }, missing: 2, trial: 0 };
const OFFERINGS = [
  createOffering('資訊專題(II)', []),
  createOffering('繪畫', [], { categoryName: '藝術與美感領域' }),
  createOffering('舞蹈', [], { categoryName: '藝術與美感領域' }),
  createOffering('戲劇', [], { categoryName: '藝術與美感領域', isCancelled: true }),
];

function listCandidateNames(gaps) {
  return listOpenGaps({ ...NO_GAPS, ...gaps }, OFFERINGS, new Set()).flatMap(gap =>
    gap.candidates.map(offering => offering.name),
  );
}

beforeAll(() => applyLanguage('en'));

test('a required course is found under another spelling', () => {
  const course = { name: '資訊專題(二)', keys: ['資訊專題(2)'], standing: 'missing' };

  expect(listCandidateNames({ courses: [course] })).toEqual(['資訊專題(II)']);
});

test('a field’s candidates are its offerings that are not cancelled', () => {
  expect(listCandidateNames({ fields: [ARTS_GAP] })).toEqual(['繪畫', '舞蹈']);
});

test('a course that is already counted is not a candidate', () => {
  const countedSubjectIds = new Set(['繪畫']);

  expect(listCandidateNames({ fields: [ARTS_GAP], countedSubjectIds })).toEqual(['舞蹈']);
});
