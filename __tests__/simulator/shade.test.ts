import { readFileSync } from 'node:fs';
import { EXEMPTION_MS, INVISIBLE_ACTIVITY_MS, LAUNCHER_SHORTCUTS, TILE_FALLBACK_MS } from '../../dev/phone';
import { FACE, mayStart, NOTICE, openPhone, scene, servingPhone } from './helpers';

const commands = phone => phone.app.heard('command').map(event => event.command);

describe("a notification's button", () => {
    test.each([
        [16, false],
        [11, true],
    ])('on Android %i leaves the shade open: %s', async (android, open) => {
        const phone = await servingPhone({ android });
        phone.openShade();
        expect([phone.tapAction('off'), phone.state.shadeOpen]).toEqual([true, open]);
    });

    test('is out of reach on the lock screen', async () => {
        const phone = await servingPhone();
        phone.screenOff();
        phone.screenOn();
        expect([phone.visibleNotices, phone.tapAction('off')]).toEqual([[], false]);
    });

    test('on the warning outlasts the process, and starts it', async () => {
        const phone = openPhone();
        await phone.app.service.warn(NOTICE);
        phone.kill();
        phone.tapAction('off');
        await phone.settle();
        expect(phone.app.heard('action')).toEqual([{ type: 'action', command: 'off' }]);
        expect(await mayStart(phone)).toBe(true);
    });
});

describe('the tile', () => {
    async function lockedWith(face) {
        const phone = openPhone();
        await phone.app.shortcuts.publish(face);
        phone.screenOff();
        await phone.advance(EXEMPTION_MS);
        phone.screenOn();
        phone.tapTile();
        await phone.settle();
        return phone;
    }

    test('gets a refused service started through an invisible Activity', async () => {
        const phone = openPhone({ strictStarts: true });
        await phone.app.overlay.show(scene());
        phone.goHome();
        await phone.advance(EXEMPTION_MS);
        expect(await mayStart(phone)).toBe(false);
        phone.tapTile();
        const started = mayStart(phone);
        await phone.advance(TILE_FALLBACK_MS);
        expect([await started, phone.state.invisibleActivity, phone.status.app]).toEqual([true, true, 'hidden']);
        await phone.advance(INVISIBLE_ACTIVITY_MS);
        expect(phone.state.invisibleActivity).toBe(false);
    });

    test('on the lock screen turns on at once, but has no Activity to fall back on', async () => {
        const phone = await lockedWith({ ...FACE, command: 'shortcutOn' });
        const started = mayStart(phone);
        await phone.advance(TILE_FALLBACK_MS);
        expect([commands(phone), await started]).toEqual([['shortcutOn'], false]);
    });

    test.each([
        ['sends it after the unlock', () => {}, ['shortcutOff']],
        ['drops it when the phone sleeps again', phone => phone.screenOff(), []],
    ])('on the lock screen holds Off back, and %s', async (_, meanwhile, sent) => {
        const phone = await lockedWith(FACE);
        expect(commands(phone)).toEqual([]);
        meanwhile(phone);
        phone.unlock();
        await phone.settle();
        expect(commands(phone)).toEqual(sent);
    });

    test('must just have been tapped for the app to close the shade', () => {
        const phone = openPhone();
        phone.openShade();
        phone.app.phone.closeShade();
        expect(phone.state.shadeOpen).toBe(true);
        phone.tapTile();
        phone.app.phone.closeShade();
        expect(phone.state.shadeOpen).toBe(false);
    });
});

describe("the launcher's shortcuts", () => {
    test('start a dead process with their command and no screen', () => {
        const phone = openPhone();
        phone.kill();
        phone.tapLauncherShortcut('pause');
        expect([commands(phone), phone.status.app]).toEqual([['pause'], 'closed']);
    });

    test('are those that the Android app declares', () => {
        const xml = readFileSync('android/app/src/main/res/xml/shortcuts.xml', 'utf8');
        const declared = [...xml.matchAll(/android:action="(\w+)"/g)].map(([, command]) => command);
        expect(Object.keys(LAUNCHER_SHORTCUTS)).toEqual(declared);
    });
});
