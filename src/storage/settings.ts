import { shallow } from 'zustand/vanilla/shallow';
import type { SettingsStore } from '../engine/ports';
import { DEFAULTS, DOCUMENT_NAMES, type DocumentName, type Settings } from './documents';
import { damagedKey, encode, readDocument } from './format';

export interface StorageHealth {
    /** Documents that show defaults because what is stored could not be read. */
    unreadable: DocumentName[];
    /** Documents whose text made no sense. They stay listed, through restarts, until the user has set them again. */
    damaged: DocumentName[];
    saveFailed: boolean;
}

/** Use a function when the new fields depend on the old: it is run again if the stored document turns up late. */
export type Edit<Name extends DocumentName> =
    Partial<Settings[Name]> | ((document: Settings[Name]) => Partial<Settings[Name]>);

interface Options {
    store: SettingsStore;
    onSettings(settings: Settings): void;
    onHealth(health: Partial<StorageHealth>): void;
    report(error: unknown): void;
}

/** Holds the settings in memory and keeps storage in step. What fails is done by the next `sync`. */
export function createStoredSettings({ store, onSettings, onHealth, report }: Options) {
    let settings = DEFAULTS;
    const dirty = new Set<DocumentName>();
    /** An unread document is never written. Its edits wait here, to be made again on top of what is stored. */
    const unread = new Map<DocumentName, (() => void)[]>(DOCUMENT_NAMES.map(name => [name, []]));
    const damaged = new Set<DocumentName>();
    /** Damaged text is copied aside before its document is overwritten. */
    const uncopied = new Map<DocumentName, string>();
    let reading: Promise<void> | null = null;
    let lastPass: Promise<unknown> = Promise.resolve();
    let nextPass: Promise<boolean> | null = null;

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

    function publish() {
        onSettings(settings);
        onHealth({ unreadable: [...unread.keys()], damaged: DOCUMENT_NAMES.filter(name => damaged.has(name)) });
    }

    async function read(name: DocumentName) {
        const found = await readDocument(name, store);
        const edits = unread.get(name);
        if (!edits) {
            return;
        }
        unread.delete(name);
        settings = { ...settings, [name]: found.document };
        if (found.upgraded) {
            dirty.add(name);
        }
        if (found.damaged) {
            damaged.add(name);
        }
        if (found.damagedText !== null) {
            uncopied.set(name, found.damagedText);
        }
        edits.forEach(redo => redo());
    }

    /** Reads never wait for a write. */
    function readUnread(): Promise<void> {
        reading ??= Promise.all([...unread.keys()].map(name => attempt(() => read(name)))).then(() => {
            reading = null;
            publish();
        });
        return reading;
    }

    async function write(name: DocumentName) {
        dirty.delete(name);
        const written = await attempt(async () => {
            const text = uncopied.get(name);
            if (text !== undefined) {
                await store.set(damagedKey(name), text);
                uncopied.delete(name);
            }
            await store.set(name, encode(settings[name], damaged.has(name)));
        });
        if (!written) {
            dirty.add(name);
        }
        return written;
    }

    async function writePass(): Promise<boolean> {
        nextPass = null;
        let saved = true;
        for (const name of [...dirty]) {
            if (!unread.has(name)) {
                saved = (await write(name)) && saved;
            }
        }
        saved &&= [...unread.values()].every(edits => edits.length === 0);
        onHealth({ saveFailed: !saved });
        return saved;
    }

    /** Passes never overlap, because calls to the store can land out of order. */
    function inTurn<Result>(pass: () => Promise<Result>): Promise<Result> {
        const result = lastPass.then(pass);
        lastPass = result;
        return result;
    }

    /** Calls made during a pass share the next one. */
    function writeChanged(): Promise<boolean> {
        nextPass ??= inTurn(writePass);
        return nextPass;
    }

    /** Reads what is unread and writes what has changed. */
    const sync = () => (unread.size > 0 ? readUnread().then(writeChanged) : writeChanged());

    /** Changes memory only, until the next `sync`. */
    function change<Name extends DocumentName>(name: Name, edit: Edit<Name>) {
        unread.get(name)?.push(() => apply(name, edit));
        if (apply(name, edit)) {
            onSettings(settings);
        }
    }

    async function wipePass<Result>(whileEmpty: () => Promise<Result>): Promise<Result | null> {
        if (!(await attempt(() => store.clear()))) {
            return null;
        }
        let result: Result | null = null;
        await attempt(async () => {
            result = await whileEmpty();
        });
        DOCUMENT_NAMES.filter(name => settings[name] !== DEFAULTS[name]).forEach(name => dirty.add(name));
        return result;
    }

    return {
        sync,
        change,
        /** Resolves once every document has been tried, and before anything is written. */
        load() {
            sync();
            return readUnread();
        },
        /** Takes effect at once, and resolves to whether it was stored. */
        save<Name extends DocumentName>(name: Name, edit: Edit<Name>): Promise<boolean> {
            change(name, edit);
            return sync();
        },
        acceptDamage(): Promise<boolean> {
            damaged.forEach(name => dirty.add(name));
            damaged.clear();
            publish();
            return sync();
        },
        /**
         * Empties storage and runs `whileEmpty`, during which nothing is written. What memory holds after that is
         * written back, so the wipe lasts only if it calls `forget`. Resolves to null if storage could not be emptied.
         */
        async wipe<Result>(whileEmpty: () => Promise<Result>): Promise<Result | null> {
            const result = await inTurn(() => wipePass(whileEmpty));
            await writeChanged();
            return result;
        },
        forget() {
            settings = DEFAULTS;
            [dirty, unread, damaged, uncopied].forEach(names => names.clear());
            publish();
        },
    };
}
