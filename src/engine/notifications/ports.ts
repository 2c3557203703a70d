import type { AppFacts } from '../events';

/** Never its title or text. */
export interface NotificationFacts {
    /** Apps put addresses and phone numbers in this and in `groupKey`, so neither is ever stored or logged. */
    key: string;
    app: AppFacts;
    /** One of Android's `Notification.CATEGORY_*` values. */
    category: string | null;
    groupKey: string;
    /** When Android received it or its latest update, in epoch milliseconds. */
    postedAt: number;
    /** `Notification.when`: apps move it for a new message and tend to leave it for an update. */
    when: number;
    summary: boolean;
    clearable: boolean;
    alertsOnce: boolean;
    fullScreen: boolean;
    callStyle: boolean;
    messagingStyle: boolean;
    progressBar: boolean;
    media: boolean;
}

export type NotificationEvent =
    | { type: 'notification'; facts: NotificationFacts }
    /** One of this group has left the shade. */
    | { type: 'groupShrank'; groupKey: string };

/** A silent notification that names no app. */
export interface Replacement {
    /** Its identity, which outlasts the process. Posting to a slot again updates what is in it. */
    slot: string;
    title: string;
    /** A tap opens what this notification would have opened or, failing that, its app. */
    key: string;
    packageName: string;
}

/** Calls that change the shade take effect in the order in which they are made. */
export interface NotificationGate {
    /** Starts or stops notification events. A new process sends them. None is sent for the time spent unbound. */
    watch(on: boolean): void;
    /** Other apps' notifications, as they are now. */
    readShade(): Promise<NotificationFacts[]>;
    /**
     * Removes these and nothing else: a summary is left if its group has meanwhile gained a child, which would go with
     * it. Resolves to the keys that were left. A key that has already gone is not an error.
     */
    cancel(notifications: Pick<NotificationFacts, 'key' | 'summary'>[]): Promise<string[]>;
    /** The slots whose replacements are in the shade. */
    filledSlots(): Promise<string[]>;
    post(replacement: Replacement): Promise<void>;
    clearReplacements(): Promise<void>;
    rebind(): void;
}
