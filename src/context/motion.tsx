import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

export const useReducedMotion = () => useContext(ReducedMotionContext);

/** Follows the system's setting. Reanimated reads it only once, and this process can live for weeks. */
export function MotionProvider({ children }: PropsWithChildren) {
    const [reduced, setReduced] = useState(false);
    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
        return () => subscription.remove();
    }, []);
    return <ReducedMotionContext value={reduced}>{children}</ReducedMotionContext>;
}
