import { newPorts, pass } from './support';

let sensor, native, listen, onSample, onError;

beforeEach(() => {
    const made = newPorts();
    ({ sensor, native } = made);
    onSample = jest.fn();
    onError = jest.fn();
    listen = hz => made.ports.sensors.listen(hz, onSample, onError);
});

async function nextSample() {
    await pass();
    sensor.emit(0, -4.903325, 9.80665, 1234);
    await pass();
}

test('samples arrive in g, at the interval that was set before the start', async () => {
    listen(10);
    await nextSample();
    expect(sensor.runningAt).toBe(100);
    expect(onSample.mock.calls).toEqual([[{ x: 0, y: -0.5, z: 1, t: 1234 }]]);
});

test('a cancel stops the sensor at once', async () => {
    const cancel = listen(50);
    await nextSample();
    cancel();
    expect(sensor.runningAt).toBeNull();
});

test('a cancel before the library has started still stops the sensor, and nothing is delivered', async () => {
    listen(50)();
    await nextSample();
    expect(sensor.runningAt).toBeNull();
    expect(onSample).not.toHaveBeenCalled();
});

test.each([
    ['while running', nextSample],
    ['before the first sample', () => {}],
])('a new rate %s restarts the sensor, and each sample arrives once', async (_, meanwhile) => {
    const cancel = listen(10);
    await meanwhile();
    cancel();
    listen(50);
    await nextSample();
    onSample.mockClear();
    await nextSample();
    expect(sensor.runningAt).toBe(20);
    expect(onSample).toHaveBeenCalledTimes(1);
});

test('an old cancel leaves a newer listener alone', async () => {
    const cancel = listen(10);
    cancel();
    listen(10);
    cancel();
    await nextSample();
    expect(onSample).toHaveBeenCalledTimes(1);
});

test('a missing sensor is reported to each listener', async () => {
    sensor.present = false;
    const cancel = listen(10);
    await pass();
    cancel();
    listen(10);
    await pass();
    expect(onError.mock.calls).toEqual(Array(2).fill(['Sensor accelerometer is not available']));
});

test('a listener that throws is logged and keeps its samples', async () => {
    onSample.mockImplementationOnce(() => JSON.parse('{'));
    listen(10);
    await nextSample();
    await nextSample();
    expect(native.SidelongPhone.log).toHaveBeenCalledTimes(1);
    expect(onSample).toHaveBeenCalledTimes(2);
});
