import type { ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FULL_COVER, PRIVATE_APPS } from '../../constants/cover';
import { HOME } from '../../constants/home';
import { OBSTACLES, stopMessage } from '../../constants/shell';
import { type Command, COMMANDS } from '../../engine/protection/commands';
import { featuresInUse, isRetried, type Obstacle } from '../../engine/protection/obstacles';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useProtection } from '../../hooks/useProtection';
import { useStack } from '../../hooks/useStack';

type Action = Pick<ButtonProps, 'label' | 'onPress'>;

function useCommandButton() {
    const { send } = useEngine();
    return (command: Command): Action => ({ label: COMMANDS[command].label, onPress: () => send(command) });
}

/** Names what the lost permission stopped, since its toast may never have been seen. All but the guard return with it. */
export function StopNotice() {
    const button = useCommandButton();
    const { reason, canOverlay, features } = useEngineState(state => ({
        reason: state.settings.guard.stopReason,
        canOverlay: state.phone.canOverlay,
        features: featuresInUse(state),
    }));
    if (!canOverlay) {
        return features.length > 0 && <Notice tone="alert" title={stopMessage(features, 'permission')} />;
    }
    return (
        reason && (
            <Notice
                tone="alert"
                title={stopMessage(['guard'], reason)}
                actions={[button('restore'), button('dismissStop')]}
            />
        )
    );
}

/** Says what is down, for as long as it is, and offers the way to mend it. */
export function ObstacleNotices() {
    const button = useCommandButton();
    const { permissions } = useEngine();
    const { navigate } = useStack();
    const obstacles = useProtection(now => now.obstacles);
    const remedies: Partial<Record<Obstacle, Action>> = {
        fullCoverOff: { label: PRIVATE_APPS.turnOn, onPress: () => navigate('FullCover') },
        fullCoverDead: { label: FULL_COVER.openPage, onPress: () => permissions.openPage('fullCover') },
        battery: { label: HOME.battery, onPress: () => permissions.openPage('battery') },
    };
    // The lost permission and damaged settings have notices of their own.
    const notices = obstacles.map(obstacle => {
        const { title, body } = OBSTACLES[obstacle];
        const action = remedies[obstacle];
        return action && <Notice key={obstacle} title={title} body={body} actions={[action]} />;
    });
    // One press retries them all, so they share a card.
    const [worst, ...others] = obstacles.filter(isRetried).map(obstacle => OBSTACLES[obstacle]);
    const alsoDown = others.map(({ title }) => ` ${title}.`).join('');
    return (
        <>
            {worst && (
                <Notice tone="alert" title={worst.title} body={worst.body + alsoDown} actions={[button('retry')]} />
            )}
            {notices}
        </>
    );
}

export function NothingShownNotice() {
    const { navigate } = useStack();
    const { action, ...words } = HOME.nothingShown;
    return <Notice {...words} actions={[{ label: action, onPress: () => navigate('Dim') }]} />;
}
