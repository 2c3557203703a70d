import { PACKAGES } from './apps';
import type { AppProcess } from './process';

export const INVISIBLE_ACTIVITY_MS = 700;

/** Puts Sidelong in front for a moment, showing nothing. The app beneath announces itself when it resumes. */
export function openInvisibleActivity(process: AppProcess) {
    const { device } = process;
    device.set({ invisibleActivity: true });
    device.announce(PACKAGES.sidelong);
    process.after(INVISIBLE_ACTIVITY_MS, () => {
        if (device.state.invisibleActivity) {
            device.set({ invisibleActivity: false });
            device.announce(device.state.sheet ?? device.state.front);
        }
    });
}
