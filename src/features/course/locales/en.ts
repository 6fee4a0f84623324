export const en = { title: 'Course' };
