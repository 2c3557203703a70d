import { memo } from 'react';
import { AppIcon } from '../../components/apps/AppIcon';
import { AppList, type AppRowProps } from '../../components/apps/AppList';
import { IconButton } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { Trash2 } from '../../components/icons';
import { PermissionNotice } from '../../components/PermissionNotice';
import { LinkRow } from '../../components/Row';
import { PRIVATE_APPS } from '../../constants/cover';
import { withMarkedApps } from '../../engine/apps/list';
import { useEngineState } from '../../hooks/useEngine';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import { useStack } from '../../hooks/useStack';
import type { ScreenProps } from '../../navigation/routes';
import { AppCoverLink } from './AppCoverLink';
import { FullCoverNotice } from './FullCoverNotice';
import { Limits } from './Limits';

const TONES = { always: 'good', never: 'caution' } as const;

const RuleRow = memo(({ app }: AppRowProps) => {
    const { navigate } = useStack();
    const { packageName, label } = app;
    const rule = useEngineState(state => state.settings.appRules.rules[packageName]);
    return (
        <>
            <LinkRow
                picture={<AppIcon app={app} />}
                title={label}
                badge={rule && { text: PRIVATE_APPS.rules[rule], tone: TONES[rule] }}
                onPress={() => navigate('AppRule', { packageName, label })}
            />
            {rule === 'always' && <AppCoverLink app={app} />}
        </>
    );
});

export function PrivateAppsScreen({ navigation }: ScreenProps<'PrivateApps'>) {
    const rules = useEngineState(state => state.settings.appRules.rules);
    return (
        <AppList installed={useInstalledApps(withMarkedApps, rules)} caption={PRIVATE_APPS.caption} AppRow={RuleRow}>
            <Heading title={PRIVATE_APPS.title} subtitle={PRIVATE_APPS.subtitle} onBack={navigation.goBack}>
                {Object.keys(rules).length > 0 && (
                    <IconButton
                        icon={Trash2}
                        label={PRIVATE_APPS.clear}
                        onPress={() => navigation.navigate('ClearRules')}
                    />
                )}
            </Heading>
            <PermissionNotice permission="overlay" />
            <FullCoverNotice invite />
            <Limits />
        </AppList>
    );
}
