import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { schoolDateSchema } from '../schoolTime';
import { campusLifeData } from './campusLife';
import { DEPARTMENTS, FORM_TOPICS } from './sitePages';

test('every link is an HTTPS URL', () => {
  const pages = [
    ...FORM_TOPICS.flatMap(topic => topic.pages),
    ...DEPARTMENTS.flatMap(({ website, tools = [] }) => [website, ...tools.map(tool => tool.page)]),
  ];
  const urls = [
    ...pages.map(campusLifeData.getPageUrl),
    ...campusLifeData.chatGroups.map(group => group.url),
  ];

  expect(urls.filter(url => !z.url({ protocol: /^https$/ }).safeParse(url).success)).toEqual([]);
});

test('every date range is valid and ordered', () => {
  const { firstDay, lastDay } = campusLifeData.intakeWindow;
  const ranges = [
    ...campusLifeData.orientations,
    { startDate: `2026-${firstDay}`, endDate: `2026-${lastDay}` },
  ];

  expect(
    ranges.filter(
      range => schoolDateSchema.parse(range.startDate) > schoolDateSchema.parse(range.endDate),
    ),
  ).toEqual([]);
});
