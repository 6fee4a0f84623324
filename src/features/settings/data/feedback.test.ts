import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { createTestPhone } from '../../../../test/support/runtime';
import { buildFeedbackBody, sendFeedback } from './feedback';

const ADDRESS = 'team@example.org';

beforeAll(() => createTestPhone().launch());

function createDevice() {
  return {
    system: { getAppVersion: () => '1.2.3' },
    getDeviceModel: () => 'Pixel 8',
    openContactUrl: vi.fn(),
    sharing: { shareText: vi.fn() },
  };
}

test('the body is the text, the app version and the device model', () => {
  expect(buildFeedbackBody(createDevice(), ' Slow map \n')).toBe(
    'Slow map\n\nNextbell 1.2.3 · Pixel 8',
  );
});

test('no text can add a header to the mail', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async text => {
      const device = createDevice();
      const body = `${text}&bcc=other@example.org#`;

      await sendFeedback(device, ADDRESS, body);

      const { searchParams } = new URL(device.openContactUrl.mock.lastCall[0]);
      expect(Object.fromEntries(searchParams)).toEqual({ subject: 'Nextbell feedback', body });
    }),
  ));

test('uses the share sheet without an address', async () => {
  const device = createDevice();

  await sendFeedback(device, '', 'Slow map');

  expect(device.sharing.shareText).toHaveBeenCalledExactlyOnceWith('Slow map');
});

test('uses the share sheet without a mail app', async () => {
  const device = createDevice();
  device.openContactUrl.mockRejectedValue(new Error('No activity found'));

  await sendFeedback(device, ADDRESS, 'Slow map');

  expect(device.sharing.shareText).toHaveBeenCalledExactlyOnceWith('Slow map');
});
