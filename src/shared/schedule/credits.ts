import { sumBy } from 'es-toolkit/math';

export function sumCredits(courses: readonly { credits: number }[]): number {
  return sumBy(courses, course => course.credits);
}
