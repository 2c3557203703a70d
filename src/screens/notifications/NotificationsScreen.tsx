import { AppList } from '../../components/apps/AppList';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { BellOff } from '../../components/icons';
import { Page } from '../../components/Page';
import { RestrictedHelp } from '../../components/PermissionNotice';
import { FILTER } from '../../constants/notifications';
import { PERMISSIONS } from '../../constants/permissions';
import { withHiddenApps } from '../../engine/apps/list';
import { filterStatus } from '../../engine/notifications/select';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import { AllowRow } from './AllowRow';
import { FilterCard } from './FilterCard';

function NoAccess() {
    const { permissions } = useEngine();
    const revoked = useEngineState(state => state.settings.notifications.filterEnabled);
    return (
        <Page title={FILTER.title} subtitle={FILTER.subtitle}>
            <EmptyState
                icon={BellOff}
                title={revoked ? FILTER.access.revoked : FILTER.access.missing}
                body={PERMISSIONS.listener.reason}
                action={{ label: FILTER.openSettings, onPress: () => permissions.request('listener') }}
            />
            <RestrictedHelp permission="listener" />
        </Page>
    );
}

function AllowList() {
    const rules = useEngineState(state => state.settings.notificationRules.rules);
    return (
        <AppList installed={useInstalledApps(withHiddenApps, rules)} caption={FILTER.caption} AppRow={AllowRow}>
            <Heading title={FILTER.title} subtitle={FILTER.subtitle} />
            <FilterCard />
        </AppList>
    );
}

export function NotificationsScreen() {
    return useEngineState(state => filterStatus(state) === 'needsAccess') ? <NoAccess /> : <AllowList />;
}
