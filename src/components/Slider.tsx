import NativeSlider from '@react-native-community/slider';
import { useRef } from 'react';
import { Platform, View } from 'react-native';
import type { Range } from '../storage/documents';
import { SPACE, TARGET, themed, usePalette } from '../theme';
import { Adjustable } from './Adjustable';
import { Text } from './Text';

const THUMB = 20;
/** How far short of each end the thumb's centre stops. Android's SeekBar has padding of its own. */
const INSET = Platform.select({ android: 16, default: THUMB / 2 });

interface SliderProps {
    label: string;
    range: Range;
    value: number;
    format: (value: number) => string;
    /** Marks the value past which nothing more shows, if it lies on the track. */
    limit?: number;
    onSlide: (value: number) => void;
    onCommit: (value: number) => void;
}

export function Slider({ label, range, value, format, limit = Infinity, onSlide, onCommit }: SliderProps) {
    const styles = useStyles();
    const palette = usePalette();
    const sliding = useRef(false);
    const limitAt = Math.max(0, (limit - range.min) / (range.max - range.min));
    return (
        <View>
            <View aria-hidden style={styles.heading}>
                <Text style={styles.label}>{label}</Text>
                <Text variant="strong" ink={value > limit ? 'caution' : 'text'} tabular>
                    {format(value)}
                </Text>
            </View>
            <Adjustable
                label={label}
                range={range}
                value={value}
                valueText={format(value)}
                onChange={onCommit}
                style={styles.control}>
                {limit < range.max && (
                    <View style={styles.travel}>
                        <View testID="limit-mark" style={[styles.limit, { left: `${limitAt * 100}%` }]} />
                    </View>
                )}
                <View aria-hidden>
                    <NativeSlider
                        style={styles.slider}
                        minimumValue={range.min}
                        maximumValue={range.max}
                        step={range.step}
                        value={value}
                        thumbSize={THUMB}
                        thumbTintColor={palette.brand}
                        minimumTrackTintColor={palette.brand}
                        maximumTrackTintColor={Platform.select({ android: palette.quiet, default: palette.line })}
                        onSlidingStart={() => (sliding.current = true)}
                        onValueChange={next => (sliding.current ? onSlide(next) : onCommit(next))}
                        onSlidingComplete={next => {
                            sliding.current = false;
                            onCommit(next);
                        }}
                    />
                </View>
            </Adjustable>
        </View>
    );
}

const useStyles = themed(palette => ({
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
    label: { flexGrow: 1 },
    control: { marginHorizontal: THUMB / 2 - INSET, marginVertical: -SPACE.xs },
    slider: { height: TARGET },
    travel: { position: 'absolute', left: INSET, right: INSET, top: 15, bottom: 15 },
    limit: { width: 2, height: '100%', marginLeft: -1, borderRadius: 1, backgroundColor: palette.caution },
}));
