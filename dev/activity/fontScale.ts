import { Dimensions, type TextProps } from 'react-native';

/** What react-native-web renders for an outermost Text and for a TextInput. */
const TEXT = '[dir="auto"]';

interface Fiber {
    return: Fiber | null;
    stateNode: unknown;
    memoizedProps: TextProps | null;
}

/** react-native-web drops the props that limit scaling, so they are read from the components that made the element. */
function limitOf(element: Element): number {
    const own: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
    for (let fiber = own?.return; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
            return 1;
        }
        if (maxFontSizeMultiplier) {
            return maxFontSizeMultiplier;
        }
    }
    return Infinity;
}

/** Android's font size setting, which browsers lack. Returns a function that ends it. */
export function scaleText(fontScale: number): () => void {
    const report = () => Object.assign(Dimensions.get('window'), { fontScale });
    const resizes = Dimensions.addEventListener('change', report);
    const additions = new MutationObserver(() =>
        document.querySelectorAll<HTMLElement>(TEXT).forEach(element => {
            element.style.zoom ||= String(Math.min(fontScale, limitOf(element)));
        }),
    );
    report();
    if (fontScale !== 1) {
        additions.observe(document.body, { childList: true, subtree: true });
    }
    return () => {
        resizes.remove();
        additions.disconnect();
    };
}
