import { useStore } from 'zustand';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import type { Reminder } from '@/shared/schedule/reminder';
import { getReminderStore } from './syncReminders';

/** Soonest first. Empty without notification permission, because nothing is then scheduled. */
export function useScheduledReminders(): Reminder[] {
  const now = useNow();
  const { permission, upcomingReminders } = useStore(getReminderStore(useRuntime()));
  if (permission?.status !== 'granted') return [];
  return upcomingReminders.filter(({ fireAt }) => fireAt > now);
}
