import { useState } from 'react';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { SETTINGS } from '../../constants/settings';
import { TOOL_NAMES } from '../../constants/shell';
import { SHAKE } from '../../constants/triggers';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { APPEARANCES, SHORTCUT_TOOLS } from '../../storage/documents';

export function AppearanceDialog() {
    const { settings } = useEngine();
    return (
        <ChoiceDialog
            label={SETTINGS.appearance}
            options={APPEARANCES}
            names={SETTINGS.appearances}
            details={SETTINGS.appearanceDetails}
            value={useEngineState(state => state.settings.app.appearance)}
            onChange={appearance => settings.save('app', { appearance })}
        />
    );
}

export function ShortcutToolDialog() {
    const { panic } = useEngine();
    const release = useEngineState(state => state.settings.panic.release);

    return (
        <ChoiceDialog
            label={SETTINGS.tool}
            options={SHORTCUT_TOOLS}
            names={TOOL_NAMES}
            details={{ ...SETTINGS.toolDetails, panicDim: SHAKE.wayOut[release] }}
            value={useEngineState(state => state.settings.app.shortcutTool)}
            onChange={panic.setShortcutTool}
        />
    );
}

/** On success onboarding takes the place of every screen, this one included. */
export function ResetDialog() {
    const { settings } = useEngine();
    const [stage, setStage] = useState<'asking' | 'resetting' | 'failed'>('asking');

    async function reset() {
        setStage('resetting');
        if (!(await settings.reset())) {
            setStage('failed');
        }
    }

    const { title, body, failed, confirm } = SETTINGS.resetting;
    return (
        <Dialog
            title={title}
            confirm={{ kind: 'danger', label: confirm, disabled: stage === 'resetting', onPress: reset }}>
            {stage === 'failed' && <Notice tone="alert" title={failed} />}
            <Text ink="quiet">{body}</Text>
        </Dialog>
    );
}
