import type { CoverShape } from '../storage/documents';
import { counted, percent } from './common';

export const COVER = {
    title: 'Cover',
    subtitle: 'What is covered, and where',
    shape: 'Shape',
    shapes: { whole: 'Whole screen', window: 'Reading window', blackout: 'Reading window' },
    wholeDetail: 'The guard lies evenly over the screen.',
    windowDetail:
        'You read in one band, and the rest is heavily covered. Its handle moves it, and opens it for typing.',
    surround: {
        label: 'Around the window',
        names: { window: 'Textured', blackout: 'Black' },
        details: {
            window: 'Touches pass, but it is less dark',
            blackout: 'Darker, but touches work only in the band',
        },
    },
    height: 'Window height',
    heightValue: (dp: number) => `${dp}\u00a0dp`,
    dragHint: 'Drag to resize',
    tallerUpright: (height: string) => `This is all that fits sideways. Upright, the window is ${height}.`,
    edgeTab: { title: 'Edge tab', detail: 'Opens the quick controls while the whole screen is covered' },
    handle: 'Handle',
    tab: 'Tab',
    edges: { left: 'Left edge', right: 'Right edge' },
    summary: (shape: string, apps: number) => (apps > 0 ? `${shape} · ${counted(apps, 'private app')}` : shape),
};

const FULL_COVER_GIVES = 'Darker, and over the shade and password screens';

export const FULL_COVER = {
    title: 'Full cover',
    subtitle: 'An optional accessibility service',
    details: {
        off: FULL_COVER_GIVES,
        running: FULL_COVER_GIVES,
        starting: 'Waiting for Android to start it',
        dead: 'Switched on, but not running',
        refused: 'Android would not draw it, so the ordinary cover is in use',
    },
    openPage: 'Open Accessibility',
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
    waiting: (rules: number) => `${counted(rules, 'rule')} ${rules === 1 ? 'needs' : 'need'} Full cover`,
    needsFullCover: 'Rules for apps need Full cover',
    exposed: 'Your private apps are not guarded',
    why: 'Sidelong can tell which app is in front only while Full cover is on.',
    turnOn: 'Set up Full cover',
    splitScreen:
        'In split screen, Android names only the app used last. A private app beside it may be uncovered until you touch it.',
    recents: (seconds: number) =>
        `Going Home or to Recents keeps the cover for ${seconds}\u00a0s. After that, the app’s card in Recents can show.`,
    clear: 'Clear all rules',
    clearing: { title: 'Clear all rules?', body: 'Every app will follow the Screen Guard switch.', confirm: 'Clear' },
};

export const APP_COVER = {
    subtitle: 'How this app is covered',
    label: (app: string) => `Cover for ${app}`,
    sources: { usual: 'Usual cover', own: 'Its own cover' },
    ownDetail: 'A shape and intensity for this app',
    summary: (shape: CoverShape, dim: number) => `${COVER.shapes[shape]} · ${dim > 0 ? percent(dim) : 'pattern alone'}`,
    quickControls: 'In this app, the quick controls adjust this cover.',
};
