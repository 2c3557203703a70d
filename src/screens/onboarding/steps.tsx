import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Bell, BellOff, Layers } from '../../components/icons';
import { Column } from '../../components/Page';
import { RestrictedHelp } from '../../components/PermissionNotice';
import { Text } from '../../components/Text';
import { ONBOARDING } from '../../constants/onboarding';
import { PERMISSIONS } from '../../constants/permissions';
import { useEngineState } from '../../hooks/useEngine';
import { useGrant } from '../../hooks/useGrant';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { DRAWINGS, Illustration } from './Illustration';

const GLYPHS = { overlay: Layers, listener: BellOff, post: Bell };

/** The picture gives way to the words on a short screen, and as the text grows. */
function usePictureSize() {
    const { width, height, fontScale } = useWindowDimensions();
    return Math.min(320, (height * (width > height ? 0.45 : 0.36)) / Math.max(1, fontScale));
}

interface StepProps extends PropsWithChildren {
    picture?: ReactNode;
    title: string;
    body: string;
}

export function Step({ picture, title, body, children }: StepProps) {
    const { landscape, cramped } = useLayout();
    return (
        <Column style={[styles.step, landscape && styles.beside]}>
            {!(landscape && cramped) && picture}
            <View aria-live="polite" style={[styles.words, landscape && styles.rest]}>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Text ink="quiet">{body}</Text>
                {children}
            </View>
        </Column>
    );
}

interface CardStepProps {
    card: keyof typeof DRAWINGS;
}

export function CardStep({ card }: CardStepProps) {
    const Drawing = DRAWINGS[card];
    const picture = (
        <Illustration size={usePictureSize()}>
            <Drawing />
        </Illustration>
    );
    return <Step picture={picture} {...ONBOARDING.cards[card]} />;
}

interface PermissionStepProps {
    permission: keyof typeof PERMISSIONS;
    granted: boolean;
}

export function PermissionStep({ permission, granted }: PermissionStepProps) {
    const { title, reason } = PERMISSIONS[permission];
    const needsHelp = useEngineState(state => state.permissions.ungranted.includes(permission));
    const { words } = useGrant(permission);
    const size = usePictureSize() * (needsHelp ? 0.35 : 0.7);
    return (
        <Step
            picture={<Illustration size={size} tone={granted ? 'good' : 'brand'} glyph={GLYPHS[permission]} />}
            title={title}
            body={granted ? reason : words}>
            <View style={styles.state}>
                <Badge
                    tone={granted ? 'good' : 'caution'}
                    text={granted ? ONBOARDING.granted : ONBOARDING.notGranted}
                />
            </View>
            <RestrictedHelp permission={permission} />
        </Step>
    );
}

const styles = StyleSheet.create({
    step: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl, paddingHorizontal: SPACE.xl, paddingVertical: 0 },
    beside: { flexDirection: 'row', alignItems: 'center' },
    // As tall as the longest card, so that the pictures stay level.
    words: { gap: SPACE.md, minHeight: 160 },
    rest: { flex: 1, justifyContent: 'center' },
    state: { flexDirection: 'row' },
});
