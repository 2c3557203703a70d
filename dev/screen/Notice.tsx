import type { PropsWithChildren } from 'react';
import { appFacts } from '../phone';
import { AppIcon } from '../ui/AppIcon';

interface NoticeProps extends PropsWithChildren {
    packageName: string;
    title: string;
    text?: string;
    onPress(): void;
}

/** One notification. Its children are its action buttons. */
export function Notice({ packageName, title, text, onPress, children }: NoticeProps) {
    return (
        <article className="notice" aria-label={title}>
            <button onClick={onPress}>
                <AppIcon packageName={packageName} size={32} />
                <span>
                    <small>{appFacts(packageName).label}</small> <b>{title}</b> {text}
                </span>
            </button>
            <footer>{children}</footer>
        </article>
    );
}
