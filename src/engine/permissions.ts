import { TOASTS } from '../constants/shell';
import { OWN_PACKAGE } from './apps/packages';
import type { Context } from './context';
import type { PhoneStatus } from './events';
import type { Permission } from './state';

export const isGranted = (phone: PhoneStatus, permission: Permission): boolean =>
    ({
        overlay: phone.canOverlay,
        listener: phone.listener !== 'denied',
        post: phone.canPost,
        fullCover: phone.fullCover,
    })[permission];

/** Sends the user to Android's pages, and notices when they come back empty-handed. */
export function createPermissions({ get, set, ports, report }: Context) {
    let sentFor: Permission | null = null;

    function failed(error: unknown) {
        sentFor = null;
        report(error);
        ports.phone.toast(TOASTS.pageFailed);
    }

    async function ask(permission: Permission) {
        if (permission !== 'post') {
            sentFor = permission;
            await ports.phone.openPage(permission);
        } else if ((await ports.phone.requestPost()) === 'blocked') {
            await ports.phone.openNotificationSettings(OWN_PACKAGE);
        }
    }

    return {
        actions: {
            request: (permission: Permission) => ask(permission).catch(failed),
            openAppInfo: () => ports.phone.openPage('appInfo').catch(failed),
            openNotificationSettings: (packageName: string) =>
                ports.phone.openNotificationSettings(packageName).catch(failed),
        },
        onStatus(returned: boolean) {
            const { phone, ungranted } = get();
            const tried = new Set(returned && sentFor ? [...ungranted, sentFor] : ungranted);
            sentFor = returned ? null : sentFor;
            set({ ungranted: [...tried].filter(permission => !isGranted(phone, permission)) });
        },
    };
}
