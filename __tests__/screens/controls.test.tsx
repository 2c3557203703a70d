import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { NEW_RANGE } from '../../src/constants/schedule';
import { SECOND_TAP_MS } from '../../src/context/secondTap';
import { openApp } from './openApp';

/* What a browser cannot show of Android's own components. */

const hosts = where => screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && where(node.props));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

test('a disabled switch and a disabled choice each fade as a group', async () => {
    const { press } = await openApp({ granted: [], hasFingerprint: false });
    await press('tab', 'Settings');
    const faded = hosts(({ style }) => StyleSheet.flatten(style)?.opacity < 1);
    expect(faded.length).toBeGreaterThanOrEqual(2);
    expect(faded.filter(({ props }) => !props.needsOffscreenAlphaCompositing)).toHaveLength(0);
});

test('a second touch is taken only near a tap that changed the screen, and only for a moment', async () => {
    const { press, after } = await openApp();
    const taken = (pageX, pageY) =>
        hosts(props => props.onStartShouldSetResponderCapture)[0].props.onStartShouldSetResponderCapture({
            nativeEvent: { pageX, pageY },
        });
    taken(100, 100);
    await press('switch', 'Screen Guard');
    expect(taken(100, 100)).toBe(false);

    await press('button', /^Mode/);
    expect([taken(110, 90), taken(100, 160)]).toEqual([true, false]);
    await after(() => jest.advanceTimersByTime(SECOND_TAP_MS));
    expect(taken(100, 100)).toBe(false);
});

test('the range editor makes room for the keyboard, and hardware Back asks before it loses a typed time', async () => {
    const { press, after, settings } = await openApp();
    await press('button', /^Schedule/);
    await press('button', 'Add a range');
    await after(() => fireEvent.changeText(screen.getByLabelText('Start'), '0830'));

    const room = screen.getByTestId('keyboard-avoiding');
    const layout = { x: 0, y: 0, width: 360, height: 780 };
    await after(() => fireEvent(room, 'layout', { persist() {}, nativeEvent: { layout } }));
    await after(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 480, height: 300 } }));
    expect(room).toHaveStyle({ paddingBottom: 300 });

    await after(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await press('button', 'Keep editing');
    await press('button', 'Save');
    expect(settings().schedule.ranges).toMatchObject([{ start: 510, end: 1080 }]);
    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
});

test('a refusal stays when the field loses the focus, which on Android is after the tap on Save', async () => {
    const { press, after } = await openApp({ settings: { schedule: { ranges: [NEW_RANGE] } } });
    await press('button', /^Schedule/);
    await press('button', 'Add a range');
    await after(() => fireEvent.changeText(screen.getByLabelText('Start'), '8'));
    await press('button', 'Save');
    await after(() => fireEvent(screen.getByLabelText('Start'), 'blur'));
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('08:00');
    expect(screen.getByText(/already have a range/)).toBeOnTheScreen();
});
