import { memo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PREVIEW } from '../../constants/guard';
import { useLayout, useSize } from '../../hooks/useLayout';
import { useProtection } from '../../hooks/useProtection';
import { SPACE, TARGET } from '../../theme';
import { Adjustable } from '../Adjustable';
import { ChevronsLeftRight } from '../icons';
import { Effect, type EffectProps } from './Effect';
import { Knob } from './Knob';
import { aroundMessages, chatHeight, SampleChat } from './SampleChat';
import { Stage, Tag } from './Stage';

/** The divider's place, in percent of the width. */
const SPLIT = { min: 5, max: 95, step: 5 };
const TAG_ROOM = 24;

function Comparison(effect: EffectProps) {
    const [{ width }, onLayout] = useSize();
    const sides = PREVIEW.sides[useProtection(({ shown }) => (shown.profile ? 'covered' : 'bare'))];
    const [settled, setSettled] = useState(45);
    const split = useSharedValue(settled);
    const drag = usePanGesture({
        activeOffsetX: [-4, 4],
        failOffsetY: [-12, 12],
        onUpdate: ({ x }) => split.set(clamp((100 * x) / width, SPLIT.min, SPLIT.max)),
        onDeactivate: () => scheduleOnRN(setSettled, Math.round(split.get())),
    });
    // Reanimated needs these where its Babel plugin does not run, and warns about them where it does.
    const inputs = Platform.select({ web: [split, width] });
    // The clip slides one way and its content the other, so a drag needs no layout and no repaint.
    const along = useAnimatedStyle(() => ({ transform: [{ translateX: (width * split.get()) / 100 }] }), inputs);
    const still = useAnimatedStyle(() => ({ transform: [{ translateX: (-width * split.get()) / 100 }] }), inputs);

    function place(value: number) {
        split.set(value);
        setSettled(value);
    }

    return (
        <GestureDetector gesture={drag} touchAction="pan-y">
            <View collapsable={false} onLayout={onLayout} style={StyleSheet.absoluteFill}>
                <Animated.View style={[styles.clip, along]}>
                    <Animated.View style={[StyleSheet.absoluteFill, still]}>
                        <Effect {...effect} />
                    </Animated.View>
                </Animated.View>
                <Tag side="left">{sides.left}</Tag>
                <Tag side="right">{sides.right}</Tag>
                <Animated.View style={[styles.divider, along]}>
                    <Adjustable
                        label={PREVIEW.divider}
                        range={SPLIT}
                        value={settled}
                        valueText={PREVIEW.share(100 - settled)}
                        onChange={place}
                        style={styles.grip}>
                        <Knob glyph={ChevronsLeftRight} />
                    </Adjustable>
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

interface PreviewProps extends Pick<EffectProps, 'profile'> {
    /** Shows one more message, where the screen has the height for it. */
    tall?: boolean;
}

/** Sample content, as it is on one side of a divider and under the true cover on the other. */
export const Preview = memo(({ profile, tall }: PreviewProps) => {
    const { landscape } = useLayout();
    const lines = tall && !landscape ? 4 : 3;
    return (
        <Stage style={{ height: chatHeight(lines) + TAG_ROOM }}>
            <SampleChat lines={lines} />
            <Comparison profile={profile} band={aroundMessages(1, lines - 2)} />
        </Stage>
    );
});

const styles = StyleSheet.create({
    clip: { flex: 1, overflow: 'hidden' },
    divider: { position: 'absolute', top: 0, bottom: 0, left: -TARGET / 2, width: TARGET },
    grip: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: SPACE.xs },
});
