import { useEffect, useMemo, useState } from 'react';
import type { ListedApp } from '../engine/apps/list';
import { useEngine, useEngineState } from './useEngine';

export interface InstalledApps {
    /** Null until the first list arrives. */
    apps: ListedApp[] | null;
    failed: boolean;
    reload: () => void;
}

/** Lists again on each return to Sidelong. `complete` adds the apps that only `rules` knows of. */
export function useInstalledApps<Rules>(
    complete: (apps: ListedApp[], rules: Rules) => ListedApp[],
    rules: Rules,
): InstalledApps {
    const engine = useEngine();
    const visits = useEngineState(state => state.screens.visits);
    const [listed, setListed] = useState<ListedApp[] | null>(null);
    const [attempt, setAttempt] = useState(0);
    const [failedAttempt, setFailedAttempt] = useState<number>();

    useEffect(() => {
        engine.apps.list().then(setListed, () => setFailedAttempt(attempt));
    }, [engine, visits, attempt]);

    const apps = useMemo(() => listed && complete(listed, rules), [listed, complete, rules]);
    return { apps, failed: failedAttempt === attempt, reload: () => setAttempt(attempt + 1) };
}
