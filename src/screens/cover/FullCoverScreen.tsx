import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card, Hint } from '../../components/Card';
import { AppWindow, EyeOff, Landmark, Layers } from '../../components/icons';
import { Page } from '../../components/Page';
import { RestrictedHelp } from '../../components/PermissionNotice';
import { Row } from '../../components/Row';
import { FULL_COVER } from '../../constants/cover';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';

/** The consent page. It is the only way to Android's switch, and closes once the service has connected. */
export function FullCoverScreen({ navigation }: ScreenProps<'FullCover'>) {
    const { permissions } = useEngine();
    const connected = useEngineState(state => state.phone.fullCover);

    useEffect(() => {
        if (connected) {
            navigation.goBack();
        }
    }, [connected, navigation]);

    return (
        <Page title={FULL_COVER.title} subtitle={FULL_COVER.subtitle} onBack={navigation.goBack}>
            <Card>
                <Row icon={Layers} {...FULL_COVER.does} />
                <Row icon={AppWindow} {...FULL_COVER.learns} />
                <Row icon={EyeOff} {...FULL_COVER.cannot} />
                <Row icon={Landmark} {...FULL_COVER.banks} />
            </Card>
            <Hint>{FULL_COVER.next}</Hint>
            <RestrictedHelp permission="fullCover" />
            <Button label={FULL_COVER.agree} onPress={() => permissions.request('fullCover')} />
            <Button kind="plain" label={FULL_COVER.decline} onPress={navigation.goBack} />
        </Page>
    );
}
