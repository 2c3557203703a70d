import { Button } from '../../components/Button';
import { Block, Card } from '../../components/Card';
import { Eye, Rotate3d } from '../../components/icons';
import { SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { SettingSlider } from '../../components/SettingSlider';
import { degrees, milliseconds } from '../../constants/common';
import { TILT } from '../../constants/triggers';
import { COMMANDS } from '../../engine/protection/commands';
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
    const angleKept = useEngineState(state => state.settings.tilt.keepAngle);
    return (
        <Card>
            <SwitchRow icon={Rotate3d} title={TILT.title} detail={TILT.detail} {...toggle} onChange={tilt.setEnabled} />
            {sensing && (
                <Block>
                    <Gauge />
                    <Button
                        kind="soft"
                        icon={Eye}
                        label={COMMANDS.rebaseline.label}
                        onPress={() => send('rebaseline')}
                    />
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
            <SwitchRow
                {...TILT.keepAngle}
                on={angleKept}
                onChange={keepAngle => settings.save('tilt', { keepAngle })}
            />
        </Card>
    );
}
