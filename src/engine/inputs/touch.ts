/** The first finger, in dp from the display's top left corner. A second finger cancels it. */
export interface Touch {
    phase: 'down' | 'move' | 'up' | 'cancel';
    x: number;
    y: number;
    /** In ms, comparable only with other touches. */
    t: number;
    /** It lies on Fake Crash's Close button. */
    onClose: boolean;
}

export const distance = (a: Touch, b: Touch) => Math.hypot(a.x - b.x, a.y - b.y);
