import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Shield } from '../../components/icons';
import { Text } from '../../components/Text';
import { STATE_NAMES, TOOL_NAMES } from '../../constants/shell';
import { useEngineState } from '../../hooks/useEngine';
import { RADIUS, SPACE, themed } from '../../theme';

export interface ShortcutProps {
    kind: 'tile' | 'widget';
}

/** The shortcut switched on, between two blank neighbours. */
export function ShortcutPicture({ kind }: ShortcutProps) {
    const styles = useStyles();
    const tool = useEngineState(state => state.settings.app.shortcutTool);
    const neighbour = <View style={[styles.neighbour, kind === 'tile' && styles.otherTile]} />;
    return (
        <View aria-hidden style={styles.picture}>
            {neighbour}
            <View style={[styles.face, kind === 'widget' && styles.widget]}>
                <Icon glyph={Shield} ink="onBrand" size={22} />
                <View>
                    <Text variant="label" ink="onBrand" allowFontScaling={false}>
                        {TOOL_NAMES[tool]}
                    </Text>
                    <Text variant="detail" ink="onBrand" allowFontScaling={false}>
                        {STATE_NAMES.on}
                    </Text>
                </View>
            </View>
            {neighbour}
        </View>
    );
}

const useStyles = themed(palette => ({
    picture: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 10,
        overflow: 'hidden',
        paddingVertical: 20,
        borderRadius: RADIUS.control,
        backgroundColor: palette.page,
    },
    face: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        width: 156,
        height: 60,
        paddingLeft: SPACE.lg,
        borderRadius: RADIUS.round,
        backgroundColor: palette.brand,
    },
    widget: { borderRadius: RADIUS.card },
    neighbour: { width: 44, height: 44, borderRadius: RADIUS.round, backgroundColor: palette.line },
    otherTile: { width: 156, height: 60 },
}));
