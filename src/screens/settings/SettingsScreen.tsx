import { Caption, Card } from '../../components/Card';
import { Info, LayoutGrid, Moon, RotateCcw, Trash2, Zap } from '../../components/icons';
import { Page } from '../../components/Page';
import { LinkRow } from '../../components/Row';
import { LOCK_SETTINGS } from '../../constants/lock';
import { ABOUT, SETTINGS, SHORTCUTS } from '../../constants/settings';
import { TOOL_NAMES } from '../../constants/shell';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { LockCard } from './LockCard';

export function SettingsScreen() {
    const { navigate } = useStack();
    const tool = useEngineState(state => TOOL_NAMES[state.settings.app.shortcutTool]);
    const appearance = useEngineState(state => SETTINGS.appearances[state.settings.app.appearance]);
    return (
        <Page title={SETTINGS.title} subtitle={SETTINGS.subtitle}>
            <Caption>{LOCK_SETTINGS.caption}</Caption>
            <LockCard />
            <Caption>{SETTINGS.shortcuts}</Caption>
            <Card>
                <LinkRow icon={Zap} title={SETTINGS.tool} detail={tool} onPress={() => navigate('ShortcutTool')} />
                <LinkRow icon={LayoutGrid} title={SHORTCUTS.title} onPress={() => navigate('Shortcuts')} />
            </Card>
            <Caption>{SETTINGS.app}</Caption>
            <Card>
                <LinkRow
                    icon={Moon}
                    title={SETTINGS.appearance}
                    detail={appearance}
                    onPress={() => navigate('Appearance')}
                />
                <LinkRow icon={RotateCcw} title={SETTINGS.tour} onPress={() => navigate('Tour')} />
                <LinkRow icon={Info} title={ABOUT.title} onPress={() => navigate('About')} />
                <LinkRow danger icon={Trash2} title={SETTINGS.reset} onPress={() => navigate('Reset')} />
            </Card>
        </Page>
    );
}
