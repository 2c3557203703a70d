import {
    createContext,
    type PropsWithChildren,
    useCallback,
    useContext,
    useEffect,
    useLayoutEffect,
    useRef,
    useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

/** The second half of a double tap lands this soon after the first, and within this many dp of it. */
export const SECOND_TAP_MS = 350;
const REACH = 32;
/** A change that comes later than this after a finger went down was not made by a tap. */
const TAP_MS = 1000;

interface Tap {
    x: number;
    y: number;
    at: number;
}

const BlockContext = createContext(() => {});

/** When a tap brings in new `content`, the second half of a double tap does not reach it. False is no content. */
export function useBlockSecondTap(content: unknown) {
    const block = useContext(BlockContext);
    useLayoutEffect(() => {
        if (content !== false) {
            block();
        }
    }, [block, content]);
}

/** Lays a clear patch on the spot just tapped. A view stops sliders and text fields too, and taps elsewhere pass. */
export function SecondTapBlocker({ children }: PropsWithChildren) {
    const latest = useRef<Tap>(null);
    const [blocked, setBlocked] = useState<Tap | null>(null);

    const block = useCallback(() => {
        if (latest.current && performance.now() - latest.current.at < TAP_MS) {
            setBlocked(latest.current);
        }
        latest.current = null;
    }, []);

    useEffect(() => {
        if (blocked) {
            const timer = setTimeout(() => setBlocked(null), SECOND_TAP_MS);
            return () => clearTimeout(timer);
        }
    }, [blocked]);

    /** Also takes a touch that Android had aimed before the patch was drawn. */
    function takes({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) {
        latest.current = { x, y, at: performance.now() };
        return blocked !== null && Math.abs(x - blocked.x) < REACH && Math.abs(y - blocked.y) < REACH;
    }

    return (
        <View onStartShouldSetResponderCapture={takes} style={styles.fill}>
            <BlockContext value={block}>{children}</BlockContext>
            {blocked && (
                <View collapsable={false} style={[styles.patch, { left: blocked.x - REACH, top: blocked.y - REACH }]} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    patch: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
