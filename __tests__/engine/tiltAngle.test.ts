import { READING_PITCH, REBIND_MS } from '../../dev/phone';
import { GUARD_ON, openPhone, tiltBy, WITH_PIN } from './phones';
import { coveredAt, shielded } from './tilts';

const storedPitch = phone => phone.storedDocument('tilt').baselinePitch;

describe('switching on', () => {
    test('takes the angle and stores it', async () => {
        const phone = await openPhone({ tilt: { baselinePitch: 70 } });
        phone.app.tilt.setEnabled(true);
        expect(await coveredAt(phone, 10, 50)).toEqual([false, true]);
        expect(storedPitch(phone)).toBeCloseTo(10);
    });

    test('beside the gauge takes it at once, barely moved by the tap, whatever the gauge saw before', async () => {
        const phone = await openPhone();
        phone.app.tilt.watch(() => {});
        await coveredAt(phone, 90, READING_PITCH);
        await tiltBy(phone, -15, 100);
        await phone.act(() => phone.app.tilt.setEnabled(true));
        expect(phone.state.scene).toBeNull();
        expect(await coveredAt(phone, 0)).toEqual([true]);
        expect(Math.abs(storedPitch(phone) - READING_PITCH)).toBeLessThan(2);
    });
});

describe.each([false, true])('with Keep one angle %s', keepAngle => {
    const tilt = { keepAngle };

    test('acceptance 5: 40° for a second covers, and a second back within 20° releases', async () => {
        const phone = await shielded({ tilt });
        await tiltBy(phone, 40);
        expect(phone.state.scene).not.toBeNull();
        await tiltBy(phone, 20);
        expect(phone.state.scene).toBeNull();
    });

    test('an unlock at another angle is covered only if the angle is kept', async () => {
        const phone = await shielded({ tilt });
        await phone.act(() => [phone.screenOff(), phone.unlock()]);
        expect(await coveredAt(phone, 85, 40)).toEqual([keepAngle, !keepAngle]);
    });

    test('so is the first unlock of a process that started behind the lock screen', async () => {
        const phone = await shielded({ tilt });
        await phone.act(() => [phone.screenOff(), phone.kill()]);
        await phone.advance(5 * REBIND_MS);
        phone.unlock();
        expect(await coveredAt(phone, 85, 40)).toEqual([keepAngle, !keepAngle]);
    });

    test('a phone that is tipped away is covered again after a kill, until it is tipped back', async () => {
        const phone = await shielded({ tilt });
        await coveredAt(phone, 120);
        phone.kill();
        await phone.advance(REBIND_MS);
        expect(await coveredAt(phone, 120, 40)).toEqual([true, false]);
    });

    test('Read at this angle needs no PIN, lifts at once and stores the pose that the hand comes to', async () => {
        const phone = await shielded({ tilt }, WITH_PIN);
        await coveredAt(phone, 9);
        await phone.act(() => phone.tapControl('rebaseline'));
        expect(phone.state.scene).toBeNull();
        await phone.advance(300);
        expect(await coveredAt(phone, -30, -30, 9)).toEqual([false, false, true]);
        expect(storedPitch(phone)).toBeCloseTo(-30);
    });

    test('an angle set on one’s back outlasts a kill, and is not its mirror image', async () => {
        const phone = await shielded({ tilt });
        await coveredAt(phone, 140);
        phone.tapAction('rebaseline');
        await phone.advance(2000);
        await phone.restart();
        expect(await coveredAt(phone, 140, 40)).toEqual([false, true]);
    });

    test.each([0, 3000])('Off during a tilt, then after %d ms reading on at 25° off: 70° off is covered', async ms => {
        const phone = await shielded({ tilt, ...GUARD_ON });
        await tiltBy(phone, -40);
        phone.tapAction('off');
        await phone.advance(ms);
        await tiltBy(phone, -25, 3000);
        expect(phone.state.scene).toBeNull();
        await tiltBy(phone, -70);
        expect(phone.state.scene).not.toBeNull();
    });

    test.each([
        ['turning to landscape', [READING_PITCH, 0]],
        ['an app that forces landscape on an unmoved phone', [0, READING_PITCH]],
    ])('%s is no tilt', async (_, inScreenAxes) => {
        const phone = await shielded({ tilt });
        phone.configure({ rotation: 90 });
        phone.hold(...inScreenAxes);
        await phone.advance(5000);
        expect(phone.state).toMatchObject({ scene: null, haptics: 0 });
    });
});

test('unlocks, pick-ups, drift and rotations write nothing', async () => {
    const phone = await shielded();
    const { stored } = phone.state;
    await phone.act(() => [phone.screenOff(), phone.unlock()]);
    expect(await coveredAt(phone, 0, 50, 70, 70, 70, 85)).not.toContain(true);
    phone.configure({ rotation: 90 });
    expect(await coveredAt(phone, 20, 60)).toEqual([false, true]);
    expect(phone.state.stored).toBe(stored);
});

test('Keep one angle keeps the angle in use, and not the one from switching on', async () => {
    const phone = await shielded();
    await phone.act(() => [phone.screenOff(), phone.unlock()]);
    await coveredAt(phone, 85);
    phone.app.settings.save('tilt', { keepAngle: true });
    expect(await coveredAt(phone, 85)).toEqual([false]);
    expect(storedPitch(phone)).toBeCloseTo(85);
});
