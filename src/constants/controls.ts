/** The controls that lie over other apps. Their buttons carry the names of their commands. */
export const CONTROLS = {
    grip: 'Reading window handle',
    moves: { up: 'Move up', down: 'Move down', swap: 'Move to the other edge' },
    edgeTab: 'Quick controls',
    layers: { dim: 'Dim', pattern: 'Pattern' },
    ownCover: 'Dim for this app only',
};
