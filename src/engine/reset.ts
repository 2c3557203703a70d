import type { Context } from './context';
import { within } from './lock/calls';
import type { Modules } from './modules';

/** A reset does not queue for longer than this behind a write that hangs. */
const EARLIER_WRITES_MS = 10_000;

/** After either failure, the settings and the PIN are as they were. */
type Outcome = 'ok' | 'settingsKept' | 'pinKept';

/** Reset all settings. Storage is emptied before the PIN goes, so that no kill brings the settings back without it. */
export function createReset(context: Context, { filter, intent, lock, panic }: Modules) {
    const { get, storage, ports } = context;

    function startAfresh() {
        intent.clear();
        panic.end();
        filter.clear();
        storage.forget();
        ports.fullCover.switchOff();
    }

    return () =>
        lock.withPin(async (removePin): Promise<Outcome> => {
            const stuck = (await within(context, EARLIER_WRITES_MS, storage.sync())) === 'late';
            // Were the PIN then to stay, an unread document could not be put back.
            if (stuck || (get().lock.hasPin && get().storage.unreadable.length > 0)) {
                return 'settingsKept';
            }
            const outcome = await storage.wipe<Outcome>(async () => {
                if ((await removePin()) === 'error') {
                    return 'pinKept';
                }
                startAfresh();
                return 'ok';
            });
            return outcome ?? 'settingsKept';
        });
}
