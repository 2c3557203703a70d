import { counted } from './common';

export const COVER = {
    title: 'Cover',
    subtitle: 'What is covered, and where',
    shape: 'Shape',
    shapes: { whole: 'Whole screen', window: 'Reading window', blackout: 'Reading window' },
    shapeDetails: {
        whole: 'Your dim and pattern lie evenly over the screen.',
        window: 'One band shows your dim and pattern, and the rest is heavily covered. A handle moves the band over any app.',
    },
    height: 'Window height',
    heightValue: (dp: number) => `${dp}\u00a0dp`,
    dragHint: 'Drag to resize',
    edge: 'Handle',
    edges: { left: 'Left edge', right: 'Right edge' },
    summary: (shape: string, apps: number) => (apps > 0 ? `${shape} · ${counted(apps, 'private app')}` : shape),
};

export const FULL_COVER = {
    title: 'Full cover',
    subtitle: 'An optional accessibility service',
    detail: 'Darker, and over the shade and password screens',
    failed: 'Android would not draw it, so the ordinary cover is in use',
    does: {
        title: 'What it does',
        detail:
            'It uses Android’s accessibility service to draw the cover up to 92\u00a0% dark, over the keyboard, ' +
            'the bars, the shade and apps that hide overlays.',
    },
    learns: {
        title: 'What it learns',
        detail: 'Only which app is in front, so that it can guard your private apps. That is never stored or shared.',
    },
    cannot: { title: 'What it cannot do', detail: 'It cannot read your screen, and never reads what you type.' },
    banks: {
        title: 'Some banking apps object',
        detail: 'They refuse to run while any such service is on. One tap on the Cover screen switches it off.',
    },
    next: 'Android’s Accessibility page opens next: pick Sidelong and turn it on. Everything else works without it.',
    agree: 'Agree',
    decline: 'No thanks',
};

export const PRIVATE_APPS = {
    title: 'Private apps',
    subtitle: 'Guarded the moment they open',
    caption: 'Tap an app to set its rule',
    rules: { always: 'Always guard', never: 'Never guard', none: 'No rule' },
    ruleDetails: {
        always: 'Covered whenever it is in front',
        never: 'The guard lifts while it is in front',
        none: 'Follows the Screen Guard switch',
    },
    everywhere: 'Tilt and shake work in every app.',
    summary(always: number, never: number) {
        const parts = [always > 0 && `${always} always guarded`, never > 0 && `${never} never guarded`];
        return parts.filter(Boolean).join(' · ') || 'Guard chosen apps as they open';
    },
    needsFullCover: 'Needs Full cover',
    exposed: 'Your private apps are not guarded',
    why: 'Sidelong can tell which app is in front only while Full cover is on.',
    turnOn: 'Set up Full cover',
    clear: 'Clear all rules',
    clearing: { title: 'Clear all rules?', body: 'Every app will follow the Screen Guard switch.', confirm: 'Clear' },
};
