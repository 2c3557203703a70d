import { useState } from 'react';
import { Block, Card, Hint } from '../../components/Card';
import { DamageNotice } from '../../components/DamageNotice';
import { BellOff } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { COMMON } from '../../constants/common';
import { FILTER } from '../../constants/notifications';
import { filterStatus } from '../../engine/notifications/select';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { HIDDEN_MODES, HIDE_WHEN } from '../../storage/documents';

/** The filter's controls, under whatever is keeping it from working. */
export function FilterCard() {
    const { filter, permissions } = useEngine();
    const { navigate } = useStack();
    const status = useEngineState(filterStatus);
    const { filterEnabled, hiddenMode, hideWhen, hiddenToday } = useEngineState(state => state.settings.notifications);
    const damaged = useEngineState(({ storage }) =>
        storage.damaged.some(name => name === 'notifications' || name === 'notificationRules'),
    );
    const [refused, setRefused] = useState(false);
    return (
        <>
            {status === 'notConnected' && (
                <Notice
                    {...FILTER.notConnected}
                    actions={[
                        { label: FILTER.reconnect, onPress: filter.rebind },
                        { label: FILTER.openSettings, onPress: () => permissions.request('listener') },
                    ]}
                />
            )}
            {status === 'unreadable' && <Notice tone="alert" {...FILTER.unreadable} />}
            {damaged && <DamageNotice />}
            {status === 'retrying' && (
                <Notice {...FILTER.retrying} actions={[{ label: COMMON.retry, onPress: filter.retry }]} />
            )}
            {(status === 'needsPost' || refused) && <PermissionNotice permission="post" reason={FILTER.needsPost} />}
            <Card>
                <SwitchRow
                    icon={BellOff}
                    title={FILTER.toggle}
                    detail={FILTER.counter(hiddenToday)}
                    on={filterEnabled}
                    onChange={on => (on ? navigate('FilterConsent') : filter.setEnabled(false))}
                />
                <Block>
                    <Segmented
                        label={FILTER.when}
                        options={HIDE_WHEN}
                        names={FILTER.whens}
                        value={hideWhen}
                        onChange={filter.setHideWhen}
                    />
                    {status === 'waiting' && (
                        <Text variant="label" ink="brand" aria-live="polite">
                            {FILTER.waiting}
                        </Text>
                    )}
                    {hideWhen === 'guarded' && <Hint>{FILTER.guarded}</Hint>}
                </Block>
                <Block>
                    <Segmented
                        label={FILTER.mode}
                        options={HIDDEN_MODES}
                        names={FILTER.modes}
                        value={hiddenMode}
                        onChange={mode => setRefused(!filter.setHiddenMode(mode))}
                    />
                    <Hint>{FILTER.flash}</Hint>
                </Block>
            </Card>
        </>
    );
}
