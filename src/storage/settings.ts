import { shallow } from 'zustand/vanilla/shallow';
import type { Cancel, Clock, SettingsStore } from '../engine/ports';
import { DEFAULTS, DOCUMENT_NAMES, type DocumentName, type Settings } from './documents';
import { decode, encode } from './format';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface StorageHealth {
    /** Documents that show defaults because what is stored could not be read. */
    unreadable: DocumentName[];
    saveFailed: boolean;
}

/** Use a function when the new fields depend on the old: it is run again if the stored document turns up late. */
export type Edit<Name extends DocumentName> =
    Partial<Settings[Name]> | ((document: Settings[Name]) => Partial<Settings[Name]>);

interface Options {
    store: SettingsStore;
    clock: Clock;
    onSettings(settings: Settings): void;
    onHealth(health: StorageHealth): void;
    report(error: unknown): void;
}

/** Holds the settings in memory and keeps storage in step, one pass at a time. */
export function createStoredSettings({ store, clock, onSettings, onHealth, report }: Options) {
    let settings = DEFAULTS;
    const dirty = new Set<DocumentName>();
    /** An unread document is never written. Its edits wait here, to be made again on top of what is stored. */
    const unread = new Map<DocumentName, (() => void)[]>(DOCUMENT_NAMES.map(name => [name, []]));
    let wipeDue = false;
    let lastPass = Promise.resolve(true);
    let nextPass: Promise<boolean> | null = null;
    let retryMs = FIRST_RETRY_MS;
    let cancelRetry: Cancel | null = null;

    function apply<Name extends DocumentName>(name: Name, edit: Edit<Name>): boolean {
        const document = { ...settings[name], ...(typeof edit === 'function' ? edit(settings[name]) : edit) };
        if (shallow(document, settings[name])) {
            return false;
        }
        settings = { ...settings, [name]: document };
        dirty.add(name);
        return true;
    }

    async function attempt(work: () => Promise<void>): Promise<boolean> {
        try {
            await work();
            return true;
        } catch (error) {
            report(error);
            return false;
        }
    }

    async function read(name: DocumentName) {
        const stored = decode(name, await store.get(name));
        const edits = unread.get(name);
        if (edits) {
            unread.delete(name);
            settings = { ...settings, [name]: stored };
            edits.forEach(redo => redo());
            onSettings(settings);
        }
    }

    async function wipe() {
        wipeDue = false;
        if (!(await attempt(() => store.clear()))) {
            wipeDue = true;
            return false;
        }
        return true;
    }

    async function write(name: DocumentName) {
        dirty.delete(name);
        const written = await attempt(() => store.set(name, encode(settings[name])));
        if (!written) {
            dirty.add(name);
        }
        return written;
    }

    async function pass(): Promise<boolean> {
        nextPass = null;
        cancelRetry?.();
        cancelRetry = null;
        let saved = !wipeDue || (await wipe());
        await Promise.all([...unread.keys()].map(name => attempt(() => read(name))));
        for (const name of [...dirty]) {
            if (!wipeDue && !unread.has(name)) {
                saved = (await write(name)) && saved;
            }
        }
        saved &&= [...unread.values()].every(edits => edits.length === 0);
        onHealth({ unreadable: [...unread.keys()], saveFailed: !saved });
        if (saved && unread.size === 0) {
            retryMs = FIRST_RETRY_MS;
        } else {
            cancelRetry = clock.delay(retryMs, sync);
            retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
        }
        return saved;
    }

    /** Reads what is unread and writes what has changed. Calls made during a pass share the next one. */
    function sync(): Promise<boolean> {
        nextPass ??= lastPass = lastPass.then(pass);
        return nextPass;
    }

    /** Changes memory only, until the next `sync`. */
    function change<Name extends DocumentName>(name: Name, edit: Edit<Name>) {
        unread.get(name)?.push(() => apply(name, edit));
        if (apply(name, edit)) {
            onSettings(settings);
        }
    }

    return {
        sync,
        change,
        /** Takes effect at once, and resolves to whether it was stored. */
        save<Name extends DocumentName>(name: Name, edit: Edit<Name>): Promise<boolean> {
            change(name, edit);
            return sync();
        },
        clear(): Promise<boolean> {
            settings = DEFAULTS;
            dirty.clear();
            unread.clear();
            wipeDue = true;
            onSettings(settings);
            return sync();
        },
    };
}
