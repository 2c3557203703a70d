import type { PropsWithChildren, ReactNode } from 'react';
import { pressBack } from '../screen/back';
import { IconButton } from '../ui/controls';
import { ArrowLeft } from '../ui/icons';

interface AppFrameProps extends PropsWithChildren {
    title: string;
    action?: ReactNode;
}

export function AppFrame({ title, action, children }: AppFrameProps) {
    return (
        <div className="layer app">
            <header className="app-bar">
                <IconButton icon={ArrowLeft} label="Navigate up" onPress={pressBack} />
                <h3>{title}</h3>
                {action}
            </header>
            {children}
        </div>
    );
}
