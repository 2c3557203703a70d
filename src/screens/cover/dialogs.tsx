import { Hint } from '../../components/Card';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { PRIVATE_APPS } from '../../constants/cover';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { APP_RULES } from '../../storage/documents';

const OPTIONS = [...APP_RULES, 'none'] as const;

export function AppRuleDialog({ route }: ScreenProps<'AppRule'>) {
    const { cover } = useEngine();
    const { packageName, label } = route.params;
    return (
        <ChoiceDialog
            label={label}
            options={OPTIONS}
            names={PRIVATE_APPS.rules}
            details={PRIVATE_APPS.ruleDetails}
            value={useEngineState(state => state.settings.appRules.rules[packageName]) ?? 'none'}
            onChange={rule => cover.setAppRule(packageName, rule === 'none' ? null : rule)}>
            <Hint>{PRIVATE_APPS.everywhere}</Hint>
        </ChoiceDialog>
    );
}

export function ClearRulesDialog({ navigation }: ScreenProps<'ClearRules'>) {
    const { cover } = useEngine();
    const { title, body, confirm } = PRIVATE_APPS.clearing;
    function clear() {
        cover.clearAppRules();
        navigation.goBack();
    }
    return (
        <Dialog title={title} confirm={{ kind: 'danger', label: confirm, onPress: clear }}>
            <Text ink="quiet">{body}</Text>
        </Dialog>
    );
}
