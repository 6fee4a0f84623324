import { createStore } from 'zustand';
import type { DestinationLink } from './link';

/** The focused screen. `link` is null on Sign-in. */
export const currentLinkStore = createStore<{ link: DestinationLink | null }>(() => ({
  link: null,
}));
