export const en = { title: 'Book a room' };
