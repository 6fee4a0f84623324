import type { ReviewCard } from '../model/types';

/** Cards are laid out at this 9:16 size, and scaled for the screen and for export. */
export const CARD_SIZE = { width: 360, height: 640 };
export const CARD_PADDING = 28;
export const CONTENT_WIDTH = CARD_SIZE.width - 2 * CARD_PADDING;

export interface Palette {
  background: string;
  ink: string;
  /** The figure and the emphasized part of the chart. */
  accent: string;
  /** Unemphasized shapes. Never text. */
  muted: string;
}

/** Independent of the app's theme, so that a shared card looks the same from every phone. */
export const PALETTES: Record<ReviewCard['kind'], Palette> = {
  cover: { background: '#064E3B', ink: '#FFFFFF', accent: '#FDE68A', muted: '#0B6B51' },
  classHours: { background: '#FDE68A', ink: '#422006', accent: '#9A3412', muted: '#E3B341' },
  busiestDay: { background: '#1E3A8A', ink: '#FFFFFF', accent: '#A5F3FC', muted: '#3B5BBF' },
  topCourse: { background: '#FCE7F3', ink: '#500724', accent: '#BE185D', muted: '#F4A6CD' },
  streak: { background: '#7C2D12', ink: '#FFF7ED', accent: '#FDBA74', muted: '#9C4322' },
  tasks: { background: '#CCFBF1', ink: '#042F2E', accent: '#0F766E', muted: '#7FDDCB' },
  books: { background: '#3B1578', ink: '#FFFFFF', accent: '#DDD6FE', muted: '#6D45B8' },
  grades: { background: '#0F172A', ink: '#FFFFFF', accent: '#BEF264', muted: '#3F4F68' },
  summary: { background: '#FFFBF2', ink: '#111827', accent: '#064E3B', muted: '#E7E0D0' },
};
