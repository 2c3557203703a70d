import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import type { ListedApp } from '../../engine/apps/list';
import { useEngine } from '../../hooks/useEngine';
import { RADIUS, themed } from '../../theme';
import { Text } from '../Text';

/** Kept for as long as the list that holds the app. */
const icons = new WeakMap<ListedApp, string | null>();

interface AppIconProps {
    app: ListedApp;
}

/** Asks for the icon once its row is on screen. Until then, or with none, it shows the app's initial. */
export function AppIcon({ app }: AppIconProps) {
    const styles = useStyles();
    const { apps } = useEngine();
    const [loaded, setLoaded] = useState<ListedApp>();

    useEffect(() => {
        if (!icons.has(app)) {
            apps.icon(app.packageName)
                .catch(() => null)
                .then(found => {
                    icons.set(app, found);
                    setLoaded(app);
                });
        }
    }, [apps, app]);

    // When the apps are listed again, the old icon stays until the new one comes.
    const uri = icons.get(app) ?? (loaded?.packageName === app.packageName ? icons.get(loaded) : null);
    return (
        <View aria-hidden style={[styles.icon, !uri && styles.blank]}>
            {uri ? (
                <Image source={{ uri }} fadeDuration={0} style={styles.icon} />
            ) : (
                <Text variant="strong" ink="quiet" allowFontScaling={false}>
                    {[...app.label][0]?.toUpperCase()}
                </Text>
            )}
        </View>
    );
}

const useStyles = themed(palette => ({
    icon: { width: 36, height: 36 },
    blank: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
        backgroundColor: palette.raised,
    },
}));
