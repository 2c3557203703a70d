import { createPhone, EXEMPTION_MS } from '../../dev/phone';

export const NOTICE = { title: 'On', body: '', actions: [{ command: 'off', label: 'Off', opensApp: false }] };
export const FACE = { active: true, label: 'Guard', detail: 'On', command: 'shortcutOff', opensApp: false };

export const scene = (changes = {}) => ({
    host: 'overlay',
    windowAlpha: 0.8,
    fill: { ground: { color: '#000000', alpha: 0.5 }, pattern: null },
    band: null,
    panic: null,
    ...changes,
});

/** A phone whose app only hands out its ports and notes what it hears. */
export function openPhone(options = {}) {
    const phone = createPhone(
        ports => {
            const events = [];
            ports.phone.status();
            ports.phone.onEvents(async batch => {
                events.push(...batch);
            });
            ports.service.onAction(async command => {
                events.push({ type: 'action', command });
            });
            return { ...ports, heard: type => events.filter(event => event.type === type) };
        },
        { granted: ['overlay', 'post'], ...options },
    );
    phone.openApp();
    return phone;
}

/** The same with its service running, long after the app left the screen. */
export async function servingPhone(options = {}) {
    const phone = openPhone(options);
    await phone.app.service.run(NOTICE);
    phone.goHome();
    await phone.advance(EXEMPTION_MS);
    return phone;
}

/** Whether Android lets the app start its service now. */
export const mayStart = phone =>
    phone.app.service.run(NOTICE).then(
        () => true,
        () => false,
    );
