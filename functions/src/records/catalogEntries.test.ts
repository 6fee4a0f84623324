import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { loadOfferings, loadUnits } from '../sis/catalog';
import { findCatalogEntries } from './catalogEntries';

vi.mock('../sis/catalog');

const DEPARTMENT_UNIT = { id: '9100', collegeId: '90', name: '資訊科學系' };
const TERM_IDS = ['113-1', '114-1'];

test.each(TERM_IDS)('the last term’s entry applies if term %s loads slowly', async slowTermId => {
  vi.mocked(loadUnits).mockResolvedValue([DEPARTMENT_UNIT]);
  vi.mocked(loadOfferings).mockImplementation(async (_session, termId) => {
    if (termId === slowTermId) await setImmediate();
    return { items: [{ name: '演算法', nameEn: '', category: termId }] };
  });
  const terms = TERM_IDS.map(termId => ({ termId, names: ['演算法'] }));

  const entries = await findCatalogEntries(null, { department: DEPARTMENT_UNIT.name, terms });

  expect(entries).toMatchObject({ 演算法: { category: '114-1' } });
});
