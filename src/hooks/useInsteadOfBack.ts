import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `active`, going back runs `handle` and the screen stays. `popTo` still leaves it. */
export function useInsteadOfBack(active: boolean, handle: () => void) {
    const navigation = useNavigation();
    usePreventRemove(active, ({ data: { action } }) =>
        action.type === 'POP_TO' ? navigation.dispatch(action) : handle(),
    );
}
