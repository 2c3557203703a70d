import { Button } from '../../components/Button';
import { Block, Card } from '../../components/Card';
import { Crosshair, Rotate3d } from '../../components/icons';
import { SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { SettingSlider } from '../../components/SettingSlider';
import { degrees, milliseconds } from '../../constants/common';
import { TILT } from '../../constants/triggers';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { TILT_ACTIONS } from '../../storage/documents';
import { Gauge } from './Gauge';
import { useTriggerSwitch } from './useTriggerSwitch';

interface TiltCardProps {
    sensing: boolean;
}

export function TiltCard({ sensing }: TiltCardProps) {
    const { tilt, settings, send } = useEngine();
    const toggle = useTriggerSwitch('tilt');
    const chosenAction = useEngineState(state => state.settings.tilt.action);
    const sidewaysToo = useEngineState(state => state.settings.tilt.sideways);
    return (
        <Card>
            <SwitchRow icon={Rotate3d} title={TILT.title} detail={TILT.detail} {...toggle} onChange={tilt.setEnabled} />
            {sensing && (
                <Block>
                    <Gauge />
                    <Button kind="soft" icon={Crosshair} label={TILT.rebaseline} onPress={() => send('rebaseline')} />
                </Block>
            )}
            <Block>
                <SettingSlider document="tilt" field="angleDeg" label={TILT.angle} format={degrees} />
                <SettingSlider document="tilt" field="holdMs" label={TILT.hold} format={milliseconds} />
                <Segmented
                    titled
                    label={TILT.action}
                    options={TILT_ACTIONS}
                    names={TILT.actions}
                    value={chosenAction}
                    onChange={action => settings.save('tilt', { action })}
                />
            </Block>
            <SwitchRow {...TILT.sideways} on={sidewaysToo} onChange={sideways => settings.save('tilt', { sideways })} />
        </Card>
    );
}
