import { TOASTS } from '../../constants/shell';
import type { Context } from '../context';
import type { PhoneStatus } from '../events';
import type { SystemPage } from '../ports';

export type Permission = 'overlay' | 'listener' | 'post' | 'fullCover';

export interface PermissionRequests {
    /** Those that the user went to grant and came back without, or that Android will no longer ask for. */
    ungranted: Permission[];
}

export const isGranted = (phone: PhoneStatus, permission: Permission): boolean =>
    ({
        overlay: phone.canOverlay,
        listener: phone.listener !== 'denied',
        post: phone.canPost,
        fullCover: phone.fullCover,
    })[permission];

/** Sends the user to Android's pages, and notices when they come back empty-handed. */
export function createPermissions({ get, writerOf, watch, ports, report }: Context) {
    const write = writerOf('permissions');
    let sentFor: Permission[] = [];

    function failed(error: unknown) {
        sentFor = [];
        report(error);
        ports.phone.toast(TOASTS.pageFailed);
    }

    function check(tried: Permission[]) {
        const { phone, permissions } = get();
        const all = new Set([...permissions.ungranted, ...tried]);
        write({ ungranted: [...all].filter(permission => !isGranted(phone, permission)) });
    }

    async function ask(permission: Permission) {
        if (permission !== 'post') {
            sentFor = [permission];
            await ports.phone.openPage(permission);
        } else if ((await ports.phone.requestPost()) === 'blocked') {
            check([permission]);
        }
    }

    watch(
        ({ phone }) => phone,
        () => check([]),
    );
    watch(
        ({ screens }) => screens.visits,
        () => check(sentFor.splice(0)),
    );

    return {
        actions: {
            request: (permission: Permission) => ask(permission).catch(failed),
            openPage: (page: SystemPage) => ports.phone.openPage(page).catch(failed),
            openNotificationSettings: (packageName: string) =>
                ports.phone.openNotificationSettings(packageName).catch(failed),
        },
    };
}
