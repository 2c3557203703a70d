import { View } from 'react-native';
import type { AppRowProps } from '../../components/apps/AppList';
import { Icon } from '../../components/Icon';
import { SlidersHorizontal } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { APP_COVER } from '../../constants/cover';
import { privateCover } from '../../engine/protection/resting';
import type { State } from '../../engine/state';
import { useEngineState } from '../../hooks/useEngine';
import { useLayout } from '../../hooks/useLayout';
import { useStack } from '../../hooks/useStack';
import { RADIUS, SPACE, themed } from '../../theme';

/** A private app's cover in a few words; with no app, the usual one. */
export function describeCover(state: State, app: string | undefined) {
    const { shape, dim } = privateCover(state, app).profile;
    return APP_COVER.summary(shape, dim);
}

/** Beneath an Always guard app's row: names its cover, and opens it. */
export function AppCoverLink({ app: { packageName, label } }: AppRowProps) {
    const styles = useStyles();
    const { navigate } = useStack();
    const { cramped } = useLayout();
    const words = useEngineState(state =>
        state.settings.appRules.covers[packageName] ? describeCover(state, packageName) : APP_COVER.sources.usual,
    );
    return (
        <Touchable
            role="button"
            label={`${APP_COVER.label(label)}, ${words}`}
            onPress={() => navigate('AppCover', { packageName, label })}
            style={[styles.link, !cramped && styles.underTitle]}>
            <View style={styles.chip}>
                <Icon glyph={SlidersHorizontal} ink="brand" size={16} />
                <Text variant="label" ink="brand" style={styles.words}>
                    {words}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = themed(palette => ({
    link: { alignItems: 'flex-start', justifyContent: 'flex-start', paddingBottom: SPACE.md },
    underTitle: { paddingLeft: 46 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
        maxWidth: '100%',
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.control,
        backgroundColor: palette.raised,
    },
    words: { flexShrink: 1 },
}));
