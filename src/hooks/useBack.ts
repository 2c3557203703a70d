import { useEffect } from 'react';
import { useHost } from '../context/host';

/** Offers Android's Back to `handle`, which returns whether it took it. The latest handler is asked first. */
export function useBack(handle: (() => boolean) | null) {
    const { back } = useHost();
    useEffect(() => {
        const subscription = handle && back.addEventListener('hardwareBackPress', handle);
        return () => subscription?.remove();
    }, [back, handle]);
}
