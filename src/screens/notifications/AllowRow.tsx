import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/apps/AppIcon';
import type { AppRowProps } from '../../components/apps/AppList';
import { IconButton } from '../../components/Button';
import { CARD_PADDING } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ExternalLink, Lock } from '../../components/icons';
import { Row, SwitchRow } from '../../components/Row';
import { FILTER } from '../../constants/notifications';
import { isHiding } from '../../engine/notifications/select';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { TARGET } from '../../theme';

export const AllowRow = memo(({ app }: AppRowProps) => {
    const { filter, permissions } = useEngine();
    const { allowed, otherwise } = useEngineState(state => ({
        allowed: state.settings.notificationRules.rules[app.packageName]?.allowed ?? false,
        otherwise: isHiding(state) ? FILTER.hidden : FILTER.notAllowed,
    }));
    const choice = allowed ? FILTER.allowed : otherwise;
    const row = { title: app.label, picture: <AppIcon app={app} /> };
    return (
        <View style={styles.row}>
            <View style={styles.main}>
                {app.alwaysAllowed ? (
                    <Row {...row} detail={FILTER.alwaysAllowed}>
                        <View style={styles.fixed}>
                            <Icon glyph={Lock} />
                        </View>
                    </Row>
                ) : (
                    <SwitchRow
                        {...row}
                        label={FILTER.allow(app.label)}
                        detail={app.launchable === undefined ? FILTER.notFound : choice}
                        on={allowed}
                        onChange={on => filter.setAllowed(app, on)}
                    />
                )}
            </View>
            <IconButton
                icon={ExternalLink}
                label={FILTER.appSettings(app.label)}
                onPress={() => permissions.openNotificationSettings(app.packageName)}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginRight: -CARD_PADDING },
    main: { flex: 1 },
    fixed: { width: TARGET, alignItems: 'center' },
});
