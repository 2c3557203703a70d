import { useState } from 'react';
import { Hint } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Text } from '../../components/Text';
import { FILTER } from '../../constants/notifications';
import { withHiddenApps } from '../../engine/apps/list';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import type { ScreenProps } from '../../navigation/routes';

export function FilterConsentDialog({ navigation }: ScreenProps<'FilterConsent'>) {
    const { filter } = useEngine();
    const { hiddenMode, hideWhen } = useEngineState(state => state.settings.notifications);
    const rules = useEngineState(state => state.settings.notificationRules.rules);
    const { apps } = useInstalledApps(withHiddenApps, rules);
    const packages = apps?.map(app => app.packageName) ?? Object.keys(rules);
    const allowed = packages.filter(packageName => rules[packageName]?.allowed).length;
    const [refused, setRefused] = useState(false);
    const turnOn = () => (filter.setEnabled(true) ? navigation.goBack() : setRefused(true));
    const words = FILTER.consent;
    const effects = [words.scope(allowed), words.fates[hiddenMode], hideWhen === 'guarded' && words.guarded];
    return (
        <Dialog title={words.title} confirm={{ label: words.confirm, onPress: turnOn }}>
            {refused && <PermissionNotice permission="post" reason={FILTER.needsPost} />}
            <Text variant="detail" ink="caution">
                {words.caution}
            </Text>
            <Text>{effects.filter(Boolean).join(' ')}</Text>
            <Hint>{words.spared}</Hint>
        </Dialog>
    );
}
