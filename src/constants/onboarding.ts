export const ONBOARDING = {
    cards: {
        cover: {
            title: 'Your screen is\nfor your eyes',
            body: 'Dim it, lay a pattern over it, or show only the lines you are reading.',
        },
        triggers: {
            title: 'Cover it with\na tilt or a shake',
            body: 'Tip the phone to cover it, or shake it to panic. You can also choose which apps may show notifications.',
        },
        limits: {
            title: 'It is software,\nso it has limits',
            body:
                'It cannot narrow the viewing angle as a physical protector does. The shade, the lock ' +
                'screen and some password screens can stay uncovered.',
        },
    },
    tools: {
        title: 'Pick your cover',
        starts: 'Choose one, and the guard comes on when you tap Finish.',
        waits: 'It will be ready for when you let Sidelong draw over other apps.',
        tile: 'On or off from any app',
    },
    step: (step: number, of: number) => `Step ${step} of ${of}`,
    granted: 'Allowed',
    notGranted: 'Not allowed yet',
    next: 'Next',
    skip: 'Skip',
    finish: 'Finish',
};
