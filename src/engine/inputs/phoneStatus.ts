import type { Context } from '../context';
import type { PhoneStatus } from '../events';
import type { State } from '../state';

/** The screen is on and the phone is unlocked. */
export const inUse = (phone: PhoneStatus) => phone.screenOn && !phone.keyguard;

export const appIsDark = ({ settings: { app }, phone }: State) =>
    app.appearance === 'system' ? phone.dark : app.appearance === 'dark';

/** Records what Android says about itself. */
export function createPhoneStatus({ writerOf, watch, deadlines }: Context) {
    watch(
        ({ phone }) => phone.screenOn,
        on => on && deadlines.rearm(),
    );
    return { record: writerOf('phone') };
}
