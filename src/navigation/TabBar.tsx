import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/Icon';
import { BellOff, Grid3x3, Settings, Shield, SunDim, Zap } from '../components/icons';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TABS } from '../storage/documents';
import { RADIUS, SPACE, themed } from '../theme';

const GLYPHS = { Home: Shield, Dim: SunDim, Patterns: Grid3x3, Triggers: Zap, Notifications: BellOff, Settings };

/** The dp that the six labels take at normal size, and that everything else in the bar needs. */
const WIDTHS = { stacked: { labels: 220, rest: 110 }, inline: { labels: 255, rest: 300 } };

/** Each tab is as wide as its label needs, and labels grow only as far as all six still fit. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const styles = useStyles();
    const width = useWindowDimensions().width - insets.left - insets.right;
    const inline = width >= WIDTHS.inline.labels + WIDTHS.inline.rest;
    const { labels, rest } = WIDTHS[inline ? 'inline' : 'stacked'];
    const clear = {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + SPACE.xs,
        paddingRight: insets.right + SPACE.xs,
    };
    return (
        <View role="tablist" style={[styles.bar, clear]}>
            {TABS.map((tab, index) => {
                const selected = index === state.index;
                const ink = selected ? 'brand' : 'quiet';
                return (
                    <Touchable
                        key={tab}
                        role="tab"
                        label={tab}
                        aria-selected={selected}
                        onPress={() => navigation.navigate(tab)}
                        style={[styles.tab, inline && styles.inline]}>
                        <View style={[styles.pill, inline && styles.narrow, selected && styles.selected]}>
                            <Icon glyph={GLYPHS[tab]} ink={ink} size={21} />
                        </View>
                        <Text variant="tab" ink={ink} maxFontSizeMultiplier={Math.max(1, (width - rest) / labels)}>
                            {tab}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = themed(palette => ({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.surface },
    tab: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: SPACE.sm },
    inline: { flexDirection: 'row', gap: SPACE.xs },
    pill: {
        width: 46,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface,
    },
    narrow: { width: 34 },
    selected: { backgroundColor: palette.wash.brand },
}));
