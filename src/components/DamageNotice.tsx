import { HOME } from '../constants/home';
import { OBSTACLES } from '../constants/shell';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { Notice } from './Notice';

/** Names the settings that were lost to damage, until the user says that they are set again. */
export function DamageNotice() {
    const { settings } = useEngine();
    const damaged = useEngineState(state => state.storage.damaged);
    if (damaged.length === 0) {
        return null;
    }
    const { body, allowList, done } = HOME.damaged;
    return (
        <Notice
            tone="alert"
            title={OBSTACLES.damaged.title}
            body={damaged.includes('notificationRules') ? `${body(damaged)} ${allowList}` : body(damaged)}
            actions={[{ label: done, onPress: settings.acceptDamage }]}
        />
    );
}
