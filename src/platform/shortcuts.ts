import type { Shortcuts } from '../engine/ports';
import NativeShortcuts from './specs/NativeShortcuts';

export const shortcuts: Shortcuts = {
    publish: ({ active, label, detail, opensApp }) => NativeShortcuts.publish(active, label, detail, opensApp),
    requestAdd: kind => (kind === 'tile' ? NativeShortcuts.requestTile() : NativeShortcuts.requestWidget()),
};
