import { t } from 'i18next';
import * as z from 'zod/mini';
import type { DeviceServices } from '@/device/types';
import { joinDetails } from '@/shared/i18n/format';
import { buildMailtoUrl } from '@/shared/navigation/contactUrl';
import { defineRecord } from '@/shared/storage/record';

export const MAX_FEEDBACK_LENGTH = 5000;

export const feedbackFormSchema = z.object({
  text: z
    .string()
    .check(z.trim(), z.minLength(1, 'required'), z.maxLength(MAX_FEEDBACK_LENGTH, 'tooLong')),
});

/** Keeps unsent text when the student leaves the screen. */
export const feedbackDraftRecord = defineRecord({
  key: 'feedbackDraft',
  version: 1,
  schema: z.string(),
  initialValue: '',
});

/** The complete message. The screen previews this same string. */
export function buildFeedbackBody(device: DeviceServices, text: string): string {
  const version = t('settings.version', { version: device.system.getAppVersion() });
  return `${text.trim()}\n\n${joinDetails(version, device.getDeviceModel())}`.trim();
}

/** Opens a mail draft, or the share sheet if `address` is empty or no mail app is installed. */
export async function sendFeedback(
  device: DeviceServices,
  address: string,
  body: string,
): Promise<void> {
  if (address === '') return device.sharing.shareText(body);
  try {
    const subject = encodeURIComponent(t('settings.feedback.subject'));
    // RFC 6068 requires CRLF line breaks.
    const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
    await device.openContactUrl(
      `${buildMailtoUrl(address)}?subject=${subject}&body=${encodedBody}`,
    );
  } catch {
    await device.sharing.shareText(body);
  }
}
