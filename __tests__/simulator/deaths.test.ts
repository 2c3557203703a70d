import { PACKAGES, REBIND_MS } from '../../dev/phone';
import { mayStart, NOTICE, openPhone, servingPhone } from './helpers';

const HOUR_MS = 3_600_000;

describe('a sticky service', () => {
    test.each([
        ['allowed', true],
        ['refused', false],
    ])('with restarts %s brings the process back, which may start its service: %s', async (restarts, allowed) => {
        const phone = await servingPhone({ restarts });
        phone.kill();
        await phone.advance(REBIND_MS);
        expect(phone.app.heard('wake')).toHaveLength(1);
        expect(phone.status.serviceRunning).toBe(false);
        expect(await mayStart(phone)).toBe(allowed);
        expect(phone.status.serviceRunning).toBe(allowed);

        phone.kill();
        await phone.advance(REBIND_MS);
        expect(phone.running).toBe(true);
    });

    test.each([
        ['a stop', phone => phone.app.service.stop()],
        ['an update', phone => phone.update()],
        ["a maker's cleaner", phone => phone.configure({ restarts: 'never' })],
    ])('is not restarted after %s', async (_, end) => {
        const phone = await servingPhone();
        await end(phone);
        phone.kill();
        await phone.advance(HOUR_MS);
        expect(phone.running).toBe(false);
    });

    test('shows its own notification after a restart, until the app stops it', async () => {
        const phone = await servingPhone();
        phone.kill();
        await phone.advance(REBIND_MS);
        expect(phone.visibleNotices).toMatchObject([{ title: 'Sidelong is starting' }]);
        await phone.app.service.stop();
        expect(phone.visibleNotices).toEqual([]);
    });
});

test('only crashes are listed, and the list outlasts a reboot', async () => {
    const phone = openPhone();
    const crashedAt = phone.wall();
    phone.crash();
    await phone.advance(1000);
    phone.openApp();
    phone.kill();
    phone.reboot();
    phone.unlock();
    expect(phone.app.phone.crashTimes()).toEqual([crashedAt]);
});

test('a force-stopped app loses Full cover and its warning, and only the user starts it again', async () => {
    const phone = await servingPhone({ granted: ['overlay', 'post', 'listener', 'fullCover'] });
    await phone.app.service.warn(NOTICE);
    phone.app.clock.setAlarm(1000);
    phone.forceStop();
    expect(phone.state).toMatchObject({ warning: null, granted: ['overlay', 'post', 'listener'] });
    await phone.advance(HOUR_MS);
    phone.notify(PACKAGES.mail);
    phone.tapWidget();
    phone.shiftClock(1000);
    phone.update();
    phone.reboot();
    phone.unlock();
    expect(phone.running).toBe(false);
    phone.openApp();
    expect(phone.status.listener).toBe('connected');
});

describe('revoking notifications', () => {
    test('kills the process, which starts again in Settings with no leave to run its service', async () => {
        const phone = await servingPhone();
        const { pid } = phone.state;
        phone.openSettings();
        phone.revoke('post');
        expect(phone.state.pid).toBeGreaterThan(pid);
        expect(await mayStart(phone)).toBe(false);
    });

    test.each([
        [16, false],
        [11, true],
    ])('with no restart on Android %i leaves it running: %s', (android, running) => {
        const phone = openPhone({ android });
        phone.revoke('post', { restart: false });
        expect(phone.running).toBe(running);
    });
});

describe('Restricted battery use', () => {
    test('ends the service when the app leaves the screen, and lifting it brings nothing back', async () => {
        const phone = openPhone({ batteryRestricted: true });
        expect(await mayStart(phone)).toBe(true);
        phone.goHome();
        await phone.settle();
        expect(phone.app.heard('status').at(-1).status).toMatchObject({
            serviceRunning: false,
            batteryRestricted: true,
        });
        expect(await mayStart(phone)).toBe(false);
        phone.configure({ batteryRestricted: false });
        expect(phone.status.serviceRunning).toBe(false);
    });

    test('allows no restart, and holds the alarm until it is lifted', async () => {
        const phone = await servingPhone({ batteryRestricted: true });
        phone.app.clock.setAlarm(1000);
        phone.kill();
        await phone.advance(HOUR_MS);
        expect(phone.running).toBe(false);
        phone.configure({ batteryRestricted: false });
        await phone.settle();
        expect(phone.running).toBe(true);
    });
});
