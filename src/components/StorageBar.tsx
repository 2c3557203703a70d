import { View } from 'react-native';
import { COMMON, STORAGE } from '../constants/common';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { SPACE, themed } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Stays at the foot of the screen while settings cannot be read or saved, wherever the page is scrolled to. */
export function StorageBar() {
    const styles = useStyles();
    const { settings } = useEngine();
    const { unreadable, saveFailed } = useEngineState(state => state.storage);
    if (unreadable.length === 0 && !saveFailed) {
        return null;
    }
    return (
        <View style={styles.bar}>
            <Text
                role="alert"
                accessibilityLiveRegion="polite"
                variant="detail"
                maxFontSizeMultiplier={1.4}
                style={styles.words}>
                {unreadable.length > 0 ? STORAGE.unreadable : STORAGE.saveFailed}
            </Text>
            <Button kind="plain" label={COMMON.retry} onPress={settings.retry} />
        </View>
    );
}

const useStyles = themed(palette => ({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        padding: SPACE.xs,
        paddingLeft: SPACE.lg,
        borderTopWidth: 1,
        borderColor: palette.alert,
        backgroundColor: palette.wash.alert,
    },
    words: { flexGrow: 1, flexBasis: 170, paddingVertical: SPACE.xs, paddingRight: SPACE.xs },
}));
