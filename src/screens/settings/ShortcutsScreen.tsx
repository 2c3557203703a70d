import { useState } from 'react';
import { Button } from '../../components/Button';
import { Block, Card } from '../../components/Card';
import { LayoutGrid, PanelTop } from '../../components/icons';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { SHORTCUTS } from '../../constants/settings';
import type { AddResult } from '../../engine/ports';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { ShortcutPicture, type ShortcutProps } from './ShortcutPicture';

const GLYPHS = { tile: PanelTop, widget: LayoutGrid };

function ShortcutCard({ kind }: ShortcutProps) {
    const engine = useEngine();
    const [result, setResult] = useState<AddResult>();
    const { title, detail, add, outcomes } = SHORTCUTS[kind];
    const ask = () => engine.addShortcut(kind).then(setResult, () => setResult('unsupported'));
    const there = result === 'added' || result === 'alreadyAdded';
    return (
        <Card>
            <Row icon={GLYPHS[kind]} title={title} detail={detail} />
            <Block>
                <ShortcutPicture kind={kind} />
                {result && (
                    <Text role="status" accessibilityLiveRegion="polite" variant="detail" ink={there ? 'good' : 'text'}>
                        {outcomes[result]}
                    </Text>
                )}
                <Button kind="soft" label={add} onPress={ask} />
            </Block>
        </Card>
    );
}

export function ShortcutsScreen({ navigation }: ScreenProps<'Shortcuts'>) {
    return (
        <Page title={SHORTCUTS.title} subtitle={SHORTCUTS.subtitle} onBack={navigation.goBack}>
            <ShortcutCard kind="tile" />
            <ShortcutCard kind="widget" />
        </Page>
    );
}
