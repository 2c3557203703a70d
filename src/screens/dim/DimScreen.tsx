import { Block, Card } from '../../components/Card';
import { MissingLayerNotice } from '../../components/MissingLayerNotice';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Preview } from '../../components/preview/Preview';
import { LinkRow, SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { DIM, SIDE_CHECK } from '../../constants/guard';
import { hasDim } from '../../engine/protection/profile';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { TINTS } from '../../storage/documents';
import { Intensity } from './Intensity';

export function DimScreen() {
    const { guard, settings } = useEngine();
    const { navigate } = useStack();
    const chosenTint = useEngineState(state => state.settings.dim.tint);
    const withGuard = useEngineState(state => hasDim(state.settings.guard.mode));
    return (
        <Page title={DIM.title} subtitle={DIM.subtitle} lead={<Preview tall />}>
            <MissingLayerNotice layer="dim" />
            <Card>
                <Block>
                    <Intensity />
                </Block>
                <Block>
                    <Segmented
                        label={DIM.tint}
                        options={TINTS}
                        names={DIM.tints}
                        value={chosenTint}
                        onChange={tint => settings.save('dim', { tint })}
                    />
                </Block>
            </Card>
            <PermissionNotice permission="overlay" />
            <Card>
                <SwitchRow {...DIM.withGuard} on={withGuard} onChange={guard.setDimWithGuard} />
                <LinkRow title={SIDE_CHECK.title} detail={SIDE_CHECK.subtitle} onPress={() => navigate('SideCheck')} />
            </Card>
        </Page>
    );
}
