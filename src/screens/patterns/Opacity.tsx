import { Hint } from '../../components/Card';
import { SettingSlider } from '../../components/SettingSlider';
import { percent } from '../../constants/common';
import { PATTERNS } from '../../constants/guard';
import { intensityLimit, opacityLimit } from '../../engine/outputs/scene/preview';
import { guardMode, guardProfile } from '../../engine/protection/resting';
import { useEngineState } from '../../hooks/useEngine';
import { RANGES } from '../../storage/documents';

/** One slider for two settings: it edits the opacity in use, on a dim or with none beneath. */
export function Opacity() {
    const field = useEngineState(state => (guardMode(state) === 'pattern' ? 'soloOpacity' : 'opacity'));
    const limit = useEngineState(opacityLimit);
    const cap = useEngineState(intensityLimit);
    const floor = useEngineState(state => {
        const { pattern } = state.settings;
        return (guardProfile(state).pattern?.opacity ?? 0) > pattern[field] ? pattern.soloOpacity : null;
    });
    return (
        <>
            <SettingSlider document="pattern" field={field} label={PATTERNS.opacity} format={percent} limit={limit} />
            {limit < RANGES[field].max && <Hint>{PATTERNS.limit(cap)}</Hint>}
            {floor !== null && <Hint>{PATTERNS.floor(floor)}</Hint>}
        </>
    );
}
