import { COMMON } from '../constants/common';
import { PERMISSIONS, POST_BLOCKED, RESTRICTED } from '../constants/permissions';
import { isGranted, type Permission } from '../engine/inputs/permissions';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { useGrant } from '../hooks/useGrant';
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
    if (!useEngineState(state => state.permissions.ungranted.includes(permission))) {
        return null;
    }
    const { title, steps } = permission === 'post' ? POST_BLOCKED : RESTRICTED;
    return (
        <Card>
            <Block>
                <Text role="heading" accessibilityLiveRegion="polite" variant="strong">
                    {title}
                </Text>
                <Hint>{steps}</Hint>
                {permission === 'overlay' && <Hint>{RESTRICTED.lowMemory}</Hint>}
                {permission !== 'post' && (
                    <Button
                        kind="soft"
                        icon={ExternalLink}
                        label={COMMON.appInfo}
                        onPress={() => permissions.openPage('appInfo')}
                    />
                )}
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
    const { words, action } = useGrant(permission);
    if (useEngineState(state => isGranted(state.phone, permission))) {
        return null;
    }
    return (
        <Notice title={PERMISSIONS[permission].title} body={reason ?? words} actions={[action]}>
            <RestrictedHelp permission={permission} />
        </Notice>
    );
}
