export const HANDLE_LABELS = {
    name: 'Reading window handle',
    up: 'Move up',
    down: 'Move down',
    swap: 'Move to the other edge',
};
