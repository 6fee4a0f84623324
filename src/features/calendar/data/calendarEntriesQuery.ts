import { DAY_MS } from '@nextbell/contract';
import { listCalendarEntriesCall } from '@nextbell/contract/calendarEntries';
import { getOfficialTermId } from '@nextbell/contract/campus/calendar';
import { defineQuery } from '@/shared/api/query';

export const calendarEntriesQuery = defineQuery({
  key: 'calendarEntries',
  call: listCalendarEntriesCall,
  getInput: () => ({}),
  staleTimeMs: DAY_MS,
  merge({ entries, failedTermIds }, cached) {
    const retainedEntries = cached.entries.filter(entry =>
      failedTermIds.includes(getOfficialTermId(entry.startDate)),
    );
    return { entries: [...entries, ...retainedEntries], failedTermIds };
  },
});
