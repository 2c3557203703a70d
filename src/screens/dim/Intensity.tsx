import { Button } from '../../components/Button';
import { Hint } from '../../components/Card';
import { Layers } from '../../components/icons';
import { SettingSlider } from '../../components/SettingSlider';
import { percent } from '../../constants/common';
import { DIM } from '../../constants/guard';
import { intensityLimit } from '../../engine/outputs/scene/preview';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { RANGES } from '../../storage/documents';

/** The intensity slider, the system's limit on it and the way past that limit. */
export function Intensity() {
    const { navigate } = useStack();
    const limit = useEngineState(intensityLimit);
    const offer = useEngineState(state => state.settings.dim.intensity > limit && !state.phone.fullCover);
    return (
        <>
            <SettingSlider document="dim" field="intensity" label={DIM.intensity} format={percent} limit={limit} />
            {limit < RANGES.intensity.max && <Hint>{DIM.limit(limit)}</Hint>}
            {offer && <Button kind="soft" icon={Layers} label={DIM.goDarker} onPress={() => navigate('FullCover')} />}
        </>
    );
}
