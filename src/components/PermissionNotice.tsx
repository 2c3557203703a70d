import { COMMON } from '../constants/common';
import { PERMISSIONS, RESTRICTED } from '../constants/permissions';
import { isGranted } from '../engine/permissions';
import type { Permission } from '../engine/state';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { Button } from './Button';
import { Block, Card, Hint } from './Card';
import { ExternalLink } from './icons';
import { Notice } from './Notice';
import { Text } from './Text';

interface RestrictedHelpProps {
    permission: Permission;
}

/** Appears once the user has come back from Android's page without the permission. */
export function RestrictedHelp({ permission }: RestrictedHelpProps) {
    const { permissions } = useEngine();
    if (!useEngineState(state => state.ungranted.includes(permission))) {
        return null;
    }
    return (
        <Card>
            <Block>
                <Text role="heading" accessibilityLiveRegion="polite" variant="strong">
                    {RESTRICTED.title}
                </Text>
                <Hint>{RESTRICTED.steps}</Hint>
                {permission === 'overlay' && <Hint>{RESTRICTED.lowMemory}</Hint>}
                <Button kind="soft" icon={ExternalLink} label={COMMON.appInfo} onPress={permissions.openAppInfo} />
            </Block>
        </Card>
    );
}

interface PermissionNoticeProps {
    permission: keyof typeof PERMISSIONS;
    /** Why this screen needs it, where the usual reason does not say. */
    reason?: string;
}

/** Asks for a permission for as long as it is missing. */
export function PermissionNotice({ permission, reason }: PermissionNoticeProps) {
    const { permissions } = useEngine();
    if (useEngineState(state => isGranted(state.phone, permission))) {
        return null;
    }
    const words = PERMISSIONS[permission];
    return (
        <Notice
            title={words.title}
            body={reason ?? `${words.reason} ${words.how}`}
            actions={[{ label: COMMON.grant, onPress: () => permissions.request(permission) }]}>
            <RestrictedHelp permission={permission} />
        </Notice>
    );
}
