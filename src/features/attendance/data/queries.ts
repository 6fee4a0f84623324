import { DAY_MS } from '@nextbell/contract';
import {
  getConductCall,
  getMilitaryServiceCall,
  listRollsCall,
  type ConductReport,
  type TermRoll,
} from '@nextbell/contract/attendance';
import { defineQuery, type Query } from '@/shared/api/query';

export function getPastRollsQuery(termIds: string[]): Query<TermRoll[]> {
  return defineQuery({
    key: `pastRolls/${termIds.join()}`,
    call: listRollsCall,
    getInput: () => ({ termIds }),
    staleTimeMs: 7 * DAY_MS,
  });
}

export function getConductQuery(termIds: string[]): Query<ConductReport> {
  return defineQuery({
    key: `conduct/${termIds.join()}`,
    call: getConductCall,
    getInput: () => ({ termIds }),
    staleTimeMs: DAY_MS,
  });
}

export const militaryServiceQuery = defineQuery({
  key: 'militaryService',
  call: getMilitaryServiceCall,
  getInput: () => ({}),
  staleTimeMs: DAY_MS,
});
