import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { useBlockSecondTap } from './secondTap';

const ShownContext = createContext(true);

/** False inside a screen that stays mounted behind another. */
export const useShown = () => useContext(ShownContext);

function ShownWhileFocused({ children }: PropsWithChildren) {
    const focused = useIsFocused();
    useBlockSecondTap(focused);
    return <ShownContext value={focused}>{children}</ShownContext>;
}

/** A navigator's `screenLayout`. */
export const trackShown = ({ children }: PropsWithChildren) => <ShownWhileFocused>{children}</ShownWhileFocused>;
