import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** Below this many dp for each unit of text size, things set side by side no longer fit. */
const CRAMPED_WIDTH = 300;

export function useLayout() {
    const { width, height, fontScale } = useWindowDimensions();
    // Half of a split screen can be wider than it is tall, and still have no room for two columns.
    const landscape = width > height && width >= 2 * CRAMPED_WIDTH;
    return { landscape, cramped: (landscape ? width / 2 : width) / fontScale < CRAMPED_WIDTH };
}

/** A view's size, and the `onLayout` that measures it. A hidden view keeps the size it last had. */
export function useSize() {
    const [size, setSize] = useState({ width: 0, height: 0 });
    function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        if (layout.width > 0 && (layout.width !== size.width || layout.height !== size.height)) {
            setSize({ width: layout.width, height: layout.height });
        }
    }
    return [size, onLayout] as const;
}
