import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import { FACTORY_DATA } from './phone/newPhone';
import type { PhoneData, PhoneState } from './phone/state';

export const PHONE_KEY = 'sidelong-simulator/phone';
export const NOTES_KEY = 'sidelong-simulator/notes';

const FIELDS = Object.keys(FACTORY_DATA) as (keyof PhoneData)[];
const Saved = v.fallback(v.pipe(v.string(), v.parseJson(), v.looseObject({})), {});

export const loadPhoneData = (): Partial<PhoneData> => v.parse(Saved, localStorage.getItem(PHONE_KEY));

/** Keeps what outlasts a reboot in the browser's storage, so that it outlasts a reload. */
export function keepPhoneData(store: StoreApi<PhoneState>) {
    return store.subscribe((state, before) => {
        if (FIELDS.some(field => state[field] !== before[field])) {
            localStorage.setItem(
                PHONE_KEY,
                JSON.stringify(Object.fromEntries(FIELDS.map(name => [name, state[name]]))),
            );
        }
    });
}
