import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { degrees } from '../../constants/common';
import { TILT } from '../../constants/triggers';
import { RELEASE_GAP_DEG, type TiltReading } from '../../engine/motion/tilt';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { type Palette, RADIUS, SPACE, usePalette } from '../../theme';
import { Dial, DIAL } from './Dial';

function captionOf(reading: TiltReading | null, tilted: boolean) {
    if (!reading) {
        return TILT.waiting;
    }
    return tilted ? TILT.covered : TILT.fromBaseline[reading.axis];
}

interface ZoneKeyProps {
    tone: keyof Palette['zone'];
    text: string;
}

function ZoneKey({ tone, text }: ZoneKeyProps) {
    return (
        <View style={styles.key}>
            <View style={[styles.dot, { backgroundColor: usePalette().zone[tone] }]} />
            <Text variant="detail" ink="quiet" style={styles.keyText}>
                {text}
            </Text>
        </View>
    );
}

/** The live angle from the reading angle. The sensor runs for it only while the tab is in front. */
export function Gauge() {
    const { tilt } = useEngine();
    const triggerAt = useEngineState(state => state.settings.tilt.angleDeg);
    const tilted = useEngineState(state => state.outcome.shown.reason === 'tilt');
    const silent = useEngineState(state => state.outcome.failed.includes('sensor'));
    const [latest, setLatest] = useState<TiltReading | null>(null);
    useFocusEffect(useCallback(() => tilt.watch(setLatest), [tilt]));

    const reading = silent ? null : latest;
    const releaseAt = triggerAt - RELEASE_GAP_DEG;
    const angle = degrees(Math.abs(reading?.offset ?? 0));
    const caption = silent ? TILT.noReadings : captionOf(reading, tilted);
    return (
        <>
            <View accessible role="img" aria-label={`${TILT.gauge}, ${angle}, ${caption}`} style={styles.dial}>
                <Dial
                    triggerAt={triggerAt}
                    releaseAt={releaseAt}
                    offset={reading && reading.offset}
                    hold={reading?.hold ?? 0}
                />
                <View style={styles.readout}>
                    <Text variant="figure" ink={reading ? 'text' : 'quiet'} tabular>
                        {angle}
                    </Text>
                    <Text variant="detail" ink="quiet" allowFontScaling={false}>
                        {caption}
                    </Text>
                </View>
            </View>
            <View style={styles.keys}>
                <ZoneKey tone="good" text={TILT.releasesAt(releaseAt)} />
                <ZoneKey tone="alert" text={TILT.coversAt(triggerAt)} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    dial: { ...DIAL, alignSelf: 'center' },
    readout: { position: 'absolute', left: 0, right: 0, bottom: SPACE.sm, alignItems: 'center' },
    keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md, marginBottom: 2 },
    key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    keyText: { flexShrink: 1 },
    dot: { width: 8, height: 8, borderRadius: RADIUS.round },
});
