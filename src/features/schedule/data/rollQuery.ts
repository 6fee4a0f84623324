import { HOUR_MS } from '@nextbell/contract';
import { getRollCall, type TermRoll } from '@nextbell/contract/attendance';
import { defineQuery, type Query } from '@/shared/api/query';

export function getRollQuery(termId: string): Query<TermRoll> {
  return defineQuery({
    key: `roll/${termId}`,
    call: getRollCall,
    getInput: () => ({ termId }),
    staleTimeMs: HOUR_MS,
    isEmpty: roll => roll.entries.length === 0,
  });
}
