import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, useContext } from 'react';

const ShownContext = createContext(true);

/** False inside a screen that stays mounted behind another. */
export const useShown = () => useContext(ShownContext);

function ShownWhileFocused({ children }: PropsWithChildren) {
    return <ShownContext value={useIsFocused()}>{children}</ShownContext>;
}

/** A navigator's `screenLayout`. */
export const trackShown = ({ children }: PropsWithChildren) => <ShownWhileFocused>{children}</ShownWhileFocused>;
