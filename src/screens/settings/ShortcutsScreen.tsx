import { Block, Card } from '../../components/Card';
import { LayoutGrid, PanelTop } from '../../components/icons';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SHORTCUTS } from '../../constants/settings';
import type { ScreenProps } from '../../navigation/routes';
import { AddShortcut } from './AddShortcut';
import { ShortcutPicture, type ShortcutProps } from './ShortcutPicture';

const GLYPHS = { tile: PanelTop, widget: LayoutGrid };

function ShortcutCard({ kind }: ShortcutProps) {
    const { title, detail } = SHORTCUTS[kind];
    return (
        <Card>
            <Row icon={GLYPHS[kind]} title={title} detail={detail} />
            <Block>
                <ShortcutPicture kind={kind} />
                <AddShortcut kind={kind} />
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
