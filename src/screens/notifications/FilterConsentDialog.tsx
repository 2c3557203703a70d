import { useState } from 'react';
import { Hint } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Text } from '../../components/Text';
import { FILTER } from '../../constants/notifications';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';

export function FilterConsentDialog({ navigation }: ScreenProps<'FilterConsent'>) {
    const { filter } = useEngine();
    const { mode, allowed } = useEngineState(({ settings }) => ({
        mode: settings.notifications.hiddenMode,
        allowed: Object.values(settings.notificationRules.rules).filter(rule => rule.allowed).length,
    }));
    const [refused, setRefused] = useState(false);
    const turnOn = () => (filter.setEnabled(true) ? navigation.goBack() : setRefused(true));
    const words = FILTER.consent;
    return (
        <Dialog title={words.title} confirm={{ label: words.confirm, onPress: turnOn }}>
            {refused && <PermissionNotice permission="post" reason={FILTER.needsPost} />}
            <Text>{`${words.scope(allowed)} ${words.fates[mode]}`}</Text>
            <Hint>{words.spared}</Hint>
            <Text variant="detail" ink="caution">
                {words.caution}
            </Text>
        </Dialog>
    );
}
