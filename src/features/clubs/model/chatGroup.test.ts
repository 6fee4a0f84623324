import { expect, test } from 'vitest';
import { chatGroupSchema, getUrlHost } from './chatGroup';

const parseUrl = url => chatGroupSchema.safeParse({ name: '班群', url }).data?.url;

test.each([
  ' https://chat.example/g/Ab1 ',
  'chat.example/g/Ab1',
  'ｈｔｔｐｓ：／／chat.example/g/Ab1',
  '您已被邀請加入「班群」！https://chat.example/g/Ab1，請點選連結。',
])('extracts the link from %j', input => {
  expect(parseUrl(input)).toBe('https://chat.example/g/Ab1');
});

test.each(['', '班群', 'javascript:alert(1)'])('refuses the link %j', input => {
  expect(parseUrl(input)).toBeUndefined();
});

test('the displayed host ignores a misleading user name', () => {
  expect(getUrlHost('https://chat.example@other.example/join')).toBe('other.example');
});
