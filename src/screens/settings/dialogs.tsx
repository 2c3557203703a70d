import { useState } from 'react';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { COMMON } from '../../constants/common';
import { LOCK_PROBLEMS } from '../../constants/lock';
import { SETTINGS } from '../../constants/settings';
import { TOOL_NAMES } from '../../constants/shell';
import { SHAKE } from '../../constants/triggers';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { APPEARANCES, SHORTCUT_TOOLS, type ShortcutTool } from '../../storage/documents';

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

export function ShortcutToolDialog({ navigation }: ScreenProps<'ShortcutTool'>) {
    const { panic, permissions } = useEngine();
    const release = useEngineState(state => state.settings.panic.release);
    const canOverlay = useEngineState(state => state.phone.canOverlay);
    const [refused, setRefused] = useState(false);

    async function choose(tool: ShortcutTool) {
        setRefused(false);
        if (!(await panic.setShortcutTool(tool))) {
            setRefused(true);
        } else if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    const { title, missed, needsOverlay } = SETTINGS.toolRefused;
    const grant = { label: COMMON.grant, onPress: () => permissions.openPage('overlay') };
    return (
        <ChoiceDialog
            // Mounted anew, so that a scrolled list goes back up to the notice.
            key={String(refused)}
            staysOpen
            label={SETTINGS.tool}
            options={SHORTCUT_TOOLS}
            names={TOOL_NAMES}
            details={{ ...SETTINGS.toolDetails, panicDim: `${SHAKE.wayOut[release]} ${SETTINGS.tryFirst}` }}
            value={useEngineState(state => state.settings.app.shortcutTool)}
            onChange={choose}>
            {refused && (
                <Notice title={title} {...(canOverlay ? { body: missed } : { body: needsOverlay, actions: [grant] })} />
            )}
        </ChoiceDialog>
    );
}

/** On success onboarding takes the place of every screen, this one included. */
export function ResetDialog({ navigation }: ScreenProps<'Reset'>) {
    const { settings } = useEngine();
    const [busy, setBusy] = useState(false);
    const [problem, setProblem] = useState<string | null>(null);

    async function reset() {
        setProblem(null);
        setBusy(true);
        const result = await settings.reset();
        setBusy(false);
        if (result === 'needsProof') {
            navigation.replace('Pin', { purpose: 'reset' });
        } else {
            setProblem(LOCK_PROBLEMS[result]);
        }
    }

    const { title, body, confirm } = SETTINGS.resetting;
    return (
        <Dialog title={title} busy={busy} confirm={{ kind: 'danger', label: confirm, onPress: reset }}>
            {problem && <Notice tone="alert" title={problem} />}
            <Text ink="quiet">{body}</Text>
        </Dialog>
    );
}
