export const percent = (value: number) => `${value}\u00a0%`;
export const degrees = (value: number) => `${value}°`;
export const milliseconds = (value: number) => `${value}\u00a0ms`;
export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
export const listed = (names: string[]) => [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');

export const COMMON = {
    appName: 'Sidelong',
    appInfo: 'Open App info',
    back: 'Back',
    cancel: 'Cancel',
    dismiss: 'Dismiss',
    grant: 'Grant',
    retry: 'Try again',
};

export const SCREEN_ERROR = {
    title: 'This screen ran into a problem',
    body: 'Your settings are kept, and any cover that was on is still running.',
};

export const STORAGE = {
    saveFailed: 'Your latest changes are in use, but could not be saved.',
    unreadable: 'Some settings could not be read. Defaults stand in, and nothing is overwritten.',
};

export const APP_LIST = {
    search: 'Search apps',
    searchAll: (count: number) => `Search ${counted(count, 'app')}`,
    clear: 'Clear search',
    loading: 'Finding your apps',
    failed: { title: 'Apps could not be listed', body: 'Your choices for them are kept and still apply.' },
    none: { title: 'No apps found', body: 'Apps appear here once you install them.' },
    noMatch: { title: 'No app has that name', body: 'Check the spelling, or type fewer letters.' },
};
