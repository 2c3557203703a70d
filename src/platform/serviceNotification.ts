import { AndroidCategory, AndroidVisibility, type Notification } from '@notifee/react-native';
import type { ServiceNotice } from '../engine/ports';

/** Notifee renders titles, bodies and action labels as HTML, and an app's name can be anything. */
const asText = (text: string) => text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

export function serviceNotification({ title, body, actions }: ServiceNotice): Notification {
    return {
        // Notifee updates a running service only under the id that started it.
        id: 'guard',
        title: asText(title),
        body: asText(body),
        android: {
            asForegroundService: true,
            channelId: 'guard',
            smallIcon: 'ic_mark',
            category: AndroidCategory.SERVICE,
            // Android 11 would let anyone press Off on the lock screen.
            visibility: AndroidVisibility.SECRET,
            ongoing: true,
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
