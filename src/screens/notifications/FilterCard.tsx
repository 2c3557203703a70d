import { useState } from 'react';
import { Block, Card, Hint } from '../../components/Card';
import { BellOff } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { FILTER } from '../../constants/notifications';
import { filterStatus } from '../../engine/notifications/select';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { HIDDEN_MODES } from '../../storage/documents';

/** The filter's controls, under whatever is keeping it from working. */
export function FilterCard() {
    const { filter, permissions } = useEngine();
    const { navigate } = useStack();
    const status = useEngineState(filterStatus);
    const { filterEnabled, hiddenMode, hiddenToday } = useEngineState(state => state.settings.notifications);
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
