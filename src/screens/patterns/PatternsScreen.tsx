import { Block, Card, Hint } from '../../components/Card';
import { MissingLayerNotice } from '../../components/MissingLayerNotice';
import { Page } from '../../components/Page';
import { Preview } from '../../components/preview/Preview';
import { SettingSlider } from '../../components/SettingSlider';
import { percent } from '../../constants/common';
import { PATTERNS } from '../../constants/guard';
import { intensityLimit, opacityLimit } from '../../engine/outputs/scene/preview';
import { useEngineState } from '../../hooks/useEngine';
import { RANGES } from '../../storage/documents';
import { PatternGrid } from './PatternGrid';

export function PatternsScreen() {
    const limit = useEngineState(opacityLimit);
    const cap = useEngineState(intensityLimit);
    return (
        <Page title={PATTERNS.title} subtitle={PATTERNS.subtitle} lead={<Preview />}>
            <MissingLayerNotice layer="pattern" />
            <PatternGrid />
            <Card>
                <Block>
                    <SettingSlider document="pattern" field="density" label={PATTERNS.density} />
                    <SettingSlider
                        document="pattern"
                        field="opacity"
                        label={PATTERNS.opacity}
                        format={percent}
                        limit={limit}
                    />
                    {limit < RANGES.opacity.max && <Hint>{PATTERNS.limit(cap)}</Hint>}
                </Block>
            </Card>
        </Page>
    );
}
