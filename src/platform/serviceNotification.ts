import { AndroidCategory, AndroidStyle, AndroidVisibility, type Notification } from '@notifee/react-native';
import type { ServiceNotice } from '../engine/ports';

/** Notifee renders titles, bodies and action labels as HTML, and an app's name can be anything. */
const asText = (text: string) => text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

/** Notifee updates a running service only under the id that started it. */
export const SERVICE_ID = 'guard';
export const WARNING_ID = 'warning';

export function toNotification(id: typeof SERVICE_ID | typeof WARNING_ID, notice: ServiceNotice): Notification {
    const { title, body, actions } = notice;
    const forService = id === SERVICE_ID;
    return {
        id,
        title: asText(title),
        body: asText(body),
        android: {
            asForegroundService: forService,
            channelId: 'guard',
            smallIcon: 'ic_mark',
            category: forService ? AndroidCategory.SERVICE : AndroidCategory.ERROR,
            // Otherwise Android cuts a warning short. Notifee rejects an empty text.
            ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asText(body) } }),
            // Android 11 would let anyone press Off on the lock screen.
            visibility: AndroidVisibility.SECRET,
            ongoing: forService,
            autoCancel: false,
            onlyAlertOnce: true,
            localOnly: true,
            pressAction: { id: 'default' },
            actions: actions.map(({ command, label, opensApp }) => ({
                title: asText(label),
                pressAction: opensApp ? { id: command, launchActivity: 'default' } : { id: command },
            })),
        },
    };
}
