import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/Card';
import { Text } from '../../components/Text';
import { SHAKE } from '../../constants/triggers';
import type { Attempt } from '../../engine/motion/attempt';
import { SHAKE_THRESHOLD_G } from '../../engine/motion/shake';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { RADIUS, SPACE, themed } from '../../theme';
import { Attempts } from './Attempts';

const FULL_SCALE_G = 4;
const PEAKS = [1, 2, 3];

const share = (g: number) => `${Math.min(100, (100 * g) / FULL_SCALE_G)}%` as const;

/** Runs the sensor at full rate for as long as it is mounted. */
export function Meter() {
    const styles = useStyles();
    const engine = useEngine();
    const threshold = useEngineState(state => SHAKE_THRESHOLD_G[state.settings.panic.sensitivity]);
    const [{ force, peaks }, setReading] = useState({ force: 0, peaks: 0 });
    const [attempts, setAttempts] = useState<Attempt[]>([]);

    useEffect(
        () =>
            engine.panic.watch(({ shaken, attempt, ...reading }) => {
                setReading(reading);
                if (shaken) {
                    engine.haptic();
                }
                if (attempt) {
                    setAttempts(earlier => [...earlier, attempt]);
                }
            }),
        [engine],
    );

    return (
        <View role="group" aria-label={SHAKE.meter.label} style={styles.meter}>
            <View style={styles.figures}>
                <Text variant="strong" tabular style={styles.force}>
                    {SHAKE.meter.force(force)}
                </Text>
                {PEAKS.map(peak => (
                    <View key={peak} style={[styles.peak, peak <= peaks && styles.reached]} />
                ))}
            </View>
            <View style={styles.track}>
                <View style={[styles.level, force > threshold && styles.reached, { width: share(force) }]} />
                <View style={[styles.threshold, { left: share(threshold) }]} />
            </View>
            <Hint>{SHAKE.meter.prompt}</Hint>
            <Attempts attempts={attempts} />
        </View>
    );
}

const useStyles = themed(palette => ({
    meter: { gap: 10, marginTop: SPACE.xs },
    figures: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    force: { flex: 1 },
    peak: { width: 10, height: 10, borderRadius: RADIUS.round, backgroundColor: palette.line },
    track: { height: 10, borderRadius: RADIUS.round, backgroundColor: palette.line },
    level: { height: '100%', borderRadius: RADIUS.round, backgroundColor: palette.brand },
    reached: { backgroundColor: palette.zone.good },
    threshold: { position: 'absolute', top: -4, bottom: -4, width: 2, backgroundColor: palette.text },
}));
