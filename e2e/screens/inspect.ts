/** Runs in the app's frame. Lists the controls that are too small, and the text that is cut off or broken mid-word. */
export function layoutFaults(root: Element): string[] {
    const CONTROLS = 'input, [role=button], [role=switch], [role=radio], [role=tab], [role=slider]';
    const faults: string[] = [];

    for (const element of root.querySelectorAll(`${CONTROLS}, [dir=auto]`)) {
        if (element.closest('[aria-hidden=true]') || !element.checkVisibility()) {
            continue;
        }
        if (element.matches(CONTROLS)) {
            const { width, height } = element.getBoundingClientRect();
            if (Math.min(width, height) < 47.9 || !element.ariaLabel) {
                faults.push(`the control "${element.ariaLabel}" is ${width} x ${height}`);
            }
            continue;
        }

        const words = element.firstChild?.textContent ?? '';
        const range = document.createRange();
        // Longer runs are addresses and the like, which have to break.
        for (const word of words.matchAll(/(?<=^|\s)[\p{L}’]{2,14}(?=[\s.,:?]|$)/gu)) {
            range.setStart(element.firstChild!, word.index);
            range.setEnd(element.firstChild!, word.index + word[0].length);
            if (range.getClientRects().length > 1) {
                faults.push(`"${word[0]}" is broken across lines`);
            }
        }

        const box = element.getBoundingClientRect();
        let scrolls = false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            const { display, overflowY } = getComputedStyle(parent);
            const frame = parent.getBoundingClientRect();
            scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
            const sideways = box.left < frame.left - 1 || box.right > frame.right + 1;
            const lengthways =
                !scrolls && overflowY === 'hidden' && (box.top < frame.top - 1 || box.bottom > frame.bottom + 1);
            if (display !== 'contents' && (sideways || lengthways)) {
                faults.push(`"${words}" does not fit`);
                break;
            }
        }
    }
    return faults;
}
