import type { Shortcuts } from '../engine/ports';
import NativeShortcuts from './specs/NativeShortcuts';

export const shortcuts: Shortcuts = {
    publish: ({ active, label, detail, command, opensApp }) =>
        NativeShortcuts.publish(active, label, detail, command, opensApp),
    requestAdd: kind => (kind === 'tile' ? NativeShortcuts.requestTile() : NativeShortcuts.requestWidget()),
};
