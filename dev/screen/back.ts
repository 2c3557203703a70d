import { useEffect } from 'react';
import { phone } from '../simulator';

const handlers = new Map<string, () => boolean>();

/** Gives an app the first chance at Back while it is in front. The handler returns whether it took it. */
export function useBack(packageName: string, handler: () => boolean) {
    useEffect(() => {
        handlers.set(packageName, handler);
        return () => {
            handlers.delete(packageName);
        };
    });
}

export function pressBack() {
    const { shadeOpen, prompt, keyboardOpen, keyguard, front } = phone.state;
    if (shadeOpen || prompt || keyboardOpen || keyguard || !handlers.get(front)?.()) {
        phone.back();
    }
}
