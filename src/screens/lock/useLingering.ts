import { useEffect, useState } from 'react';

const NOTICEABLE_MS = 800;

/** Whether a wait has lasted long enough to need words. Said sooner, they would only flicker. */
export function useLingering(waiting: boolean): boolean {
    const [lingering, setLingering] = useState(false);
    useEffect(() => {
        if (waiting) {
            const timer = setTimeout(() => setLingering(true), NOTICEABLE_MS);
            return () => {
                clearTimeout(timer);
                setLingering(false);
            };
        }
    }, [waiting]);
    return lingering;
}
