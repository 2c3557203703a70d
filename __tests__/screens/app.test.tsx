import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { digestPin, TEST_PIN } from '../../dev/phone';
import { openApp } from './openApp';

const heading = name => screen.queryByRole('heading', { name });
const hosts = type => screen.UNSAFE_root.findAll(node => node.type === type);
const DIM = { app: { lastTab: 'Dim' }, dim: { intensity: 50 } };

let complaints;

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    complaints = ['warn', 'error'].map(level => jest.spyOn(console, level));
});

afterEach(() => {
    const calls = complaints.flatMap(spy => spy.mock.calls);
    complaints.forEach(spy => spy.mockRestore());
    expect(calls).toEqual([]);
});

test('every tab and page renders on Android, and hardware Back returns from each', async () => {
    expect(Platform.OS).toBe('android');
    const { press, after } = await openApp({ settings: { cover: { shape: 'window' } } });
    const pages = {
        Home: { Mode: 'Mode', Cover: 'Cover', Schedule: 'Schedule' },
        Dim: { 'Side check': 'Side check' },
        Patterns: {},
        Triggers: {},
        Notifications: {},
        Settings: {
            'App PIN': 'Choose a PIN',
            'Add tile': 'Add tile or widget',
            'Re-run': /your eyes/,
            About: 'About Sidelong',
        },
    };
    for (const [tab, rows] of Object.entries(pages)) {
        await press('tab', tab);
        for (const [row, title] of Object.entries(rows)) {
            await press('button', new RegExp(`^${row}`));
            expect(heading(title)).toBeOnTheScreen();
            await after(() => DeviceEventEmitter.emit('hardwareBackPress'));
        }
        expect(heading(tab === 'Home' ? 'Sidelong' : tab)).toBeOnTheScreen();
    }
});

test('no screen is shown until the lock is known, and then only the lock', async () => {
    const { phone, press, after } = await openApp({
        pinDigest: digestPin(TEST_PIN),
        faults: { secrets: { lagMs: 500 } },
    });
    expect(hosts('Text')).toHaveLength(0);
    expect(screen.queryAllByRole('button', { includeHiddenElements: true })).toEqual([]);

    await after(() => phone.advance(500));
    expect(heading('Sidelong is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Screen Guard', { includeHiddenElements: true })).toBeNull();
    expect(phone.state.veiled).toBe(false);

    for (const key of [...TEST_PIN, 'Confirm']) {
        await press('button', key);
    }
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
    await after(() => phone.advance(500));
    expect(heading('Sidelong')).toBeOnTheScreen();

    await after(phone.goHome);
    await after(() => phone.openApp());
    expect(phone.state.veiled).toBe(false);
});

test('TalkBack and a keyboard both move a slider, and each change is saved', async () => {
    const { phone, after } = await openApp({ settings: DIM });
    const slider = screen.getByRole('slider', { name: 'Intensity' });
    await after(() => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));
    expect(slider).toHaveAccessibilityValue({ now: 55 });
    expect(phone.state.stored.dim).toContain('55');

    // A key moves Android's SeekBar with no start or end of a slide.
    await after(() => hosts('RNCSlider')[0].props.onRNCSliderValueChange({ nativeEvent: { value: 56 } }));
    expect(phone.state.stored.dim).toContain('56');
});

test('a drag leaves the other tabs alone until they are shown', async () => {
    const { after, press } = await openApp({ settings: { dim: DIM.dim } });
    const homeEffect = () => screen.getAllByTestId('preview-effect', { includeHiddenElements: true })[0].props.children;
    await press('tab', 'Dim');
    const before = homeEffect();
    await after(() => hosts('RNCSlider')[0].props.onRNCSliderSlidingStart({ nativeEvent: { value: 50 } }));
    await after(() => hosts('RNCSlider')[0].props.onRNCSliderValueChange({ nativeEvent: { value: 20 } }));
    expect(homeEffect() === before).toBe(true);

    await press('tab', 'Home');
    const { fill, windowAlpha } = homeEffect().props.scene;
    expect(fill.ground.alpha * windowAlpha).toBeCloseTo(0.2);
});

test('no timer runs while idle, and a countdown runs only while it can be seen', async () => {
    const { phone, after, press } = await openApp();
    async function timers() {
        await after(() => jest.advanceTimersByTime(5000));
        return jest.getTimerCount();
    }
    await press('switch', 'Screen Guard');
    expect(phone.state.haptics).toBe(1);
    expect(await timers()).toBe(0);
    await press('button', 'Pause for 2 minutes');
    expect(await timers()).toBe(1);
    await press('tab', 'Dim');
    expect(await timers()).toBe(0);
    await press('tab', 'Home');
    await after(phone.goHome);
    expect(await timers()).toBe(0);
});

test('an allow list that cannot be read is reported', async () => {
    const { phone, after, press } = await openApp({ faults: { storageRead: { fail: true } } });
    await after(() => phone.app.filter.setEnabled(true));
    await press('button', 'Notifications, Not hiding');
    expect(screen.getByText('Nothing is being hidden')).toBeOnTheScreen();
});
