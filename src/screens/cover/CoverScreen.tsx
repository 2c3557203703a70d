import { Block, Card, Hint } from '../../components/Card';
import { PanelRight } from '../../components/icons';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Preview } from '../../components/preview/Preview';
import { SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { COVER } from '../../constants/cover';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { type CoverShape, EDGES } from '../../storage/documents';
import { BandPreview } from './BandPreview';
import { FullCoverCard } from './FullCoverCard';
import { FullCoverNotice } from './FullCoverNotice';
import { ShapeChoice, SurroundChoice } from './ShapeChoice';

export function CoverScreen({ navigation }: ScreenProps<'Cover'>) {
    const { settings } = useEngine();
    const { landscape } = useLayout();
    const now = useEngineState(({ settings: { cover } }) => ({
        shape: cover.shape,
        handleEdge: cover.handleEdge,
        edgeTab: cover.edgeTab,
    }));
    const windowed = now.shape !== 'whole';
    const setShape = (shape: CoverShape) =>
        settings.save('cover', shape === 'whole' ? { shape } : { shape, windowShape: shape });
    const choice = (
        <>
            <PermissionNotice permission="overlay" />
            <ShapeChoice value={now.shape} onChange={setShape} />
        </>
    );
    return (
        <Page
            title={COVER.title}
            subtitle={COVER.subtitle}
            onBack={navigation.goBack}
            lead={
                <>
                    {!landscape && choice}
                    {windowed ? <BandPreview /> : <Preview tall />}
                </>
            }>
            {landscape && choice}
            <Hint>{windowed ? COVER.windowDetail : COVER.wholeDetail}</Hint>
            <SurroundChoice value={now.shape} onChange={setShape} />
            <FullCoverNotice />
            <FullCoverCard />
            <Card>
                <SwitchRow
                    icon={PanelRight}
                    {...COVER.edgeTab}
                    on={now.edgeTab}
                    onChange={edgeTab => settings.save('cover', { edgeTab })}
                />
                {(windowed || now.edgeTab) && (
                    <Block>
                        <Segmented
                            titled
                            label={windowed ? COVER.handle : COVER.tab}
                            options={EDGES}
                            names={COVER.edges}
                            value={now.handleEdge}
                            onChange={handleEdge => settings.save('cover', { handleEdge })}
                        />
                    </Block>
                )}
            </Card>
        </Page>
    );
}
