import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationContent } from '@shared/device/notifications';
import { palettes } from '@shared/theme/tokens';

/** Escapes `text` for Android's Html.fromHtml, which also drops leading and repeated spaces. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(/^ +| {2,}/gm, spaces => '&nbsp;'.repeat(spaces.length))
    .replaceAll('\n', '<br>');
}

function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

/** Adds the text, icon and press action that every notification has to `options`. */
export function buildPayload(content: NotificationContent, options: Notification): Notification {
  return {
    ...options,
    title: encodeText(content.title),
    body: encodeText(content.body),
    data: { url: content.url },
    android: {
      smallIcon: 'ic_notification',
      color: palettes.light.brand,
      // Without the `default` action, a press does not open the app.
      pressAction: { id: 'default' },
      ...options.android,
    },
  };
}

export function readPayloadUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}
