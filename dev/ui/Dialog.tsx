import type { PropsWithChildren, ReactNode } from 'react';

interface DialogProps extends PropsWithChildren {
    title: string;
    picture?: ReactNode;
    /** Button labels, each with what it does. */
    actions: Record<string, () => void>;
    sheet?: boolean;
}

/** A dialog or bottom sheet in the simulated system's style. */
export function Dialog({ title, picture, actions, sheet = false, children }: DialogProps) {
    return (
        <div className="scrim" data-sheet={sheet}>
            <div className="dialog" role="dialog" aria-label={title}>
                {picture}
                <h3>{title}</h3>
                {children}
                <footer>
                    {Object.entries(actions).map(([label, run]) => (
                        <button key={label} className="text-button" onClick={() => run()}>
                            {label}
                        </button>
                    ))}
                </footer>
            </div>
        </div>
    );
}
