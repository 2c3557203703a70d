import { Block, Card, Hint } from '../../components/Card';
import { AppWindow, Layers } from '../../components/icons';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Preview } from '../../components/preview/Preview';
import { LinkRow, SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { COVER, FULL_COVER, PRIVATE_APPS } from '../../constants/cover';
import { countApps, hasAppRules } from '../../engine/inputs/appRules';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { EDGES } from '../../storage/documents';
import { BandPreview } from './BandPreview';
import { FullCoverNotice } from './FullCoverNotice';

export function CoverScreen({ navigation }: ScreenProps<'Cover'>) {
    const { cover, settings } = useEngine();
    const now = useEngineState(state => ({
        shape: state.settings.cover.shape === 'whole' ? ('whole' as const) : ('window' as const),
        handleEdge: state.settings.cover.handleEdge,
        fullCover: state.phone.fullCover,
        failed: state.outcome.failed.includes('fullCoverWindow'),
        exposed: hasAppRules(state) && !state.phone.fullCover,
        apps: PRIVATE_APPS.summary(countApps(state, 'always'), countApps(state, 'never')),
    }));
    return (
        <Page title={COVER.title} subtitle={COVER.subtitle} onBack={navigation.goBack}>
            <PermissionNotice permission="overlay" />
            {now.exposed && <FullCoverNotice />}
            <Card>
                <Block>
                    <Segmented
                        label={COVER.shape}
                        options={['whole', 'window'] as const}
                        names={COVER.shapes}
                        value={now.shape}
                        onChange={shape => settings.save('cover', { shape })}
                    />
                    {now.shape === 'window' ? <BandPreview /> : <Preview lines={4} />}
                    <Hint>{COVER.shapeDetails[now.shape]}</Hint>
                </Block>
                {now.shape === 'window' && (
                    <Block>
                        <Segmented
                            titled
                            label={COVER.edge}
                            options={EDGES}
                            names={COVER.edges}
                            value={now.handleEdge}
                            onChange={handleEdge => settings.save('cover', { handleEdge })}
                        />
                    </Block>
                )}
            </Card>
            <Card>
                <SwitchRow
                    icon={Layers}
                    title={FULL_COVER.title}
                    detail={now.failed ? FULL_COVER.failed : FULL_COVER.detail}
                    detailInk={now.failed ? 'caution' : 'quiet'}
                    on={now.fullCover}
                    onChange={on => (on ? navigation.navigate('FullCover') : cover.switchOffFullCover())}
                />
                <LinkRow
                    icon={AppWindow}
                    title={PRIVATE_APPS.title}
                    detail={now.apps}
                    onPress={() => navigation.navigate('PrivateApps')}
                />
            </Card>
        </Page>
    );
}
