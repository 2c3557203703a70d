import { Block, Card } from '../../components/Card';
import { MissingLayerNotice } from '../../components/MissingLayerNotice';
import { Page } from '../../components/Page';
import { Preview } from '../../components/preview/Preview';
import { SettingSlider } from '../../components/SettingSlider';
import { PATTERNS } from '../../constants/guard';
import { Opacity } from './Opacity';
import { PatternGrid } from './PatternGrid';

export function PatternsScreen() {
    return (
        <Page title={PATTERNS.title} subtitle={PATTERNS.subtitle} lead={<Preview />}>
            <MissingLayerNotice layer="pattern" />
            <PatternGrid />
            <Card>
                <Block>
                    <SettingSlider document="pattern" field="density" label={PATTERNS.density} />
                    <Opacity />
                </Block>
            </Card>
        </Page>
    );
}
