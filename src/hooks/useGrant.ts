import { COMMON } from '../constants/common';
import { PERMISSIONS, POST_BLOCKED } from '../constants/permissions';
import { useBlockSecondTap } from '../context/secondTap';
import { OWN_PACKAGE } from '../engine/apps/packages';
import { useEngine, useEngineState } from './useEngine';

/** The words and the button that ask for a permission. Once Android has stopped prompting, Grant would do nothing. */
export function useGrant(permission: keyof typeof PERMISSIONS) {
    const { permissions } = useEngine();
    const { reason, how } = PERMISSIONS[permission];
    const blocked = useEngineState(state => permission === 'post' && state.permissions.ungranted.includes(permission));
    useBlockSecondTap(blocked);
    return blocked
        ? {
              words: reason,
              action: { label: POST_BLOCKED.action, onPress: () => permissions.openNotificationSettings(OWN_PACKAGE) },
          }
        : {
              words: `${reason} ${how}`,
              action: { label: COMMON.grant, onPress: () => permissions.request(permission) },
          };
}
