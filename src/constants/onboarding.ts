export const ONBOARDING = {
    cards: {
        cover: {
            title: 'Your screen is for your eyes',
            body: 'Dim it, lay a pattern over it, or show only the lines you are reading, while you use other apps.',
        },
        triggers: {
            title: 'Cover it with a tilt or a shake',
            body: 'Tip the phone to cover it, or shake it to panic. Notifications show only from the apps you allow.',
        },
        limits: {
            title: 'Software, with honest limits',
            body:
                'Sidelong cannot narrow your screen’s viewing angle as a physical protector does. Android keeps its ' +
                'shade, its lock screen and some password screens above an ordinary cover.',
        },
    },
    step: (step: number, of: number) => `Step ${step} of ${of}`,
    granted: 'Allowed',
    notGranted: 'Not allowed yet',
    next: 'Next',
    skip: 'Skip',
    finish: 'Finish',
};
