import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Button, IconButton } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { ArrowLeft } from '../../components/icons';
import { COMMON } from '../../constants/common';
import { ONBOARDING } from '../../constants/onboarding';
import { useGrant } from '../../hooks/useGrant';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { COLUMN_WIDTH, RADIUS, SPACE, themed } from '../../theme';
import { CardStep, PermissionStep } from './steps';
import { ToolsStep } from './ToolsStep';
import { STEPS, useOnboarding } from './useOnboarding';

const SWIPE = 48;

export function OnboardingScreen(props: ScreenProps<'Onboarding' | 'Tour'>) {
    const styles = useStyles();
    const { landscape } = useLayout();
    const { index, card, permission, granted, last, tools, next, previous, skip } = useOnboarding(props);
    const { action: grant } = useGrant(permission ?? 'overlay');
    const swipe = usePanGesture({
        runOnJS: true,
        activeOffsetX: [-SWIPE / 2, SWIPE / 2],
        onDeactivate: ({ translationX }) => {
            if (translationX > SWIPE) {
                previous();
            } else if (translationX < -SWIPE && card) {
                next();
            }
        },
    });
    const action =
        permission && !granted ? grant : { label: last ? ONBOARDING.finish : ONBOARDING.next, onPress: next };

    return (
        <Frame>
            <View style={styles.top}>
                {index > 0 && <IconButton prominent icon={ArrowLeft} label={COMMON.back} onPress={previous} />}
                <Button kind="plain" label={ONBOARDING.skip} onPress={skip} style={styles.skip} />
            </View>
            <GestureDetector gesture={swipe} touchAction="pan-y">
                <View collapsable={false} style={styles.fill}>
                    {card && <CardStep key={card} card={card} />}
                    {permission && <PermissionStep key={permission} permission={permission} granted={granted} />}
                    {last && <ToolsStep {...tools} />}
                </View>
            </GestureDetector>
            <View style={[styles.foot, landscape && styles.beside]}>
                <View accessible role="img" aria-label={ONBOARDING.step(index + 1, STEPS.length)} style={styles.dots}>
                    {STEPS.map((step, place) => (
                        <View key={step} style={[styles.dot, place === index && styles.current]} />
                    ))}
                </View>
                <Button {...action} style={landscape && styles.fill} />
            </View>
        </Frame>
    );
}

const useStyles = themed(palette => ({
    fill: { flex: 1 },
    top: { flexDirection: 'row', paddingHorizontal: SPACE.sm },
    skip: { marginLeft: 'auto' },
    foot: {
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        alignSelf: 'center',
        gap: 20,
        paddingHorizontal: SPACE.xl,
        paddingVertical: SPACE.lg,
    },
    beside: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, minWidth: 180 },
    dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: palette.line },
    current: { width: 22, backgroundColor: palette.brand },
}));
