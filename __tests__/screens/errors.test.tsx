import { screen } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';
import { digestPin, TEST_PIN } from '../../dev/phone';
import { openApp } from './openApp';

const FAULT = new Error('Cannot draw');
const GUARDED = { guard: { guardEnabled: true } };

const errorPage = () => screen.queryByRole('heading', { name: 'This screen ran into a problem' });
const lockScreen = () => screen.queryByRole('heading', { name: 'Sidelong is locked' });
const home = () => screen.queryByText('Screen Guard', { includeHiddenElements: true });

function fail() {
    throw FAULT;
}

/** Home draws with the gradient that the entry point hands in. */
function breakableGradient() {
    const Gradient = props => (Gradient.broken ? fail() : <LinearGradient {...props} />);
    Gradient.broken = true;
    return Gradient;
}

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a screen that cannot be drawn is reported, leaves the cover up, and can be tried again', async () => {
    const Gradient = breakableGradient();
    const { phone, press } = await openApp({ settings: GUARDED, Gradient });
    expect(errorPage()).toBeOnTheScreen();
    expect(phone.state.errors).toEqual([FAULT]);
    expect(phone.visibleScene.fill.ground.alpha).toBeGreaterThan(0);

    await press('button', 'Try again');
    expect(errorPage()).toBeOnTheScreen();
    Gradient.broken = false;
    await press('button', 'Try again');
    expect(screen.getByRole('switch', { name: 'Screen Guard' })).toBeChecked();
    expect([phone.calls['overlay.hide'], phone.status.serviceRunning]).toEqual([undefined, true]);
});

test('so is an error in a press, and trying again starts from Home', async () => {
    const { phone, press } = await openApp({ settings: { app: { lastTab: 'Patterns' } } });
    jest.spyOn(phone.app.settings, 'save').mockImplementationOnce(fail);
    await press('radio', 'Grid');
    expect(errorPage()).toBeOnTheScreen();
    expect(phone.state.errors).toEqual([FAULT]);
    await press('button', 'Try again');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('the veil lifts from the error page, and a relock replaces it with the lock', async () => {
    const { phone, after } = await openApp({ pinDigest: digestPin(TEST_PIN), Gradient: breakableGradient() });
    async function leaveFor(ms) {
        await after(phone.goHome);
        await after(() => phone.skip(ms));
        expect(phone.state.veiled).toBe(true);
        await after(() => phone.openApp());
        expect(phone.state.veiled).toBe(false);
    }
    await after(() => phone.app.lock.unlock(TEST_PIN));
    await leaveFor(1000);
    expect(errorPage()).toBeOnTheScreen();
    await leaveFor(120_000);
    expect(lockScreen()).toBeOnTheScreen();
});

test('an error in the lock screen shows nothing of the app, and trying again leads back to the lock', async () => {
    const { phone, press, after } = await openApp({ settings: GUARDED, pinDigest: digestPin(TEST_PIN) });
    const cancel = jest.spyOn(phone.app.lock, 'dropPending');
    await after(() => phone.app.send('off'));
    cancel.mockImplementationOnce(fail);
    await press('button', 'Cancel');
    expect(errorPage()).toBeOnTheScreen();
    expect(home()).toBeNull();
    await press('button', 'Try again');
    expect(lockScreen()).toBeOnTheScreen();
    expect(home()).toBeNull();
});
