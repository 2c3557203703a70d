import type { AppFacts } from '../events';

/** Never its title or text. */
export interface NotificationFacts {
    key: string;
    app: AppFacts;
    /** One of Android's `Notification.CATEGORY_*` values. */
    category: string | null;
    groupKey: string;
    /** `Notification.when`: apps move it for a new message and tend to leave it for an update. */
    when: number;
    summary: boolean;
    clearable: boolean;
    alertsOnce: boolean;
    fullScreen: boolean;
    callStyle: boolean;
    media: boolean;
}

export type NotificationEvent = { type: 'notification'; facts: NotificationFacts };

/** A silent notification that names no app. */
export interface Replacement {
    /** From 0 to 19. Posting to a slot again replaces what is in it. */
    slot: number;
    title: string;
    /** A tap opens what this notification would have opened or, failing that, its app. */
    key: string;
    packageName: string;
}

export interface NotificationGate {
    /** A key that has already gone is not an error. */
    cancel(key: string): Promise<void>;
    post(replacement: Replacement): Promise<void>;
    clearReplacements(): Promise<void>;
    rebind(): void;
}
