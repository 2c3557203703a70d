/** The native half of react-native-sensors: the interval counts only at a start. */
export function sensorStandIn({ DeviceEventEmitter }) {
    let interval = 0;

    const sensor = {
        present: true,
        /** Null while the sensor is off. */
        runningAt: null,
        emit(x, y, z, timestamp = Date.now()) {
            if (sensor.runningAt !== null) {
                DeviceEventEmitter.emit('RNSensorsAccelerometer', { x, y, z, timestamp });
            }
        },
        module: {
            isAvailable: () => (sensor.present ? Promise.resolve() : Promise.reject(new Error('No sensor'))),
            setUpdateInterval: ms => (interval = ms),
            startUpdates: () => (sensor.runningAt ??= interval),
            stopUpdates: () => (sensor.runningAt = null),
            addListener() {},
            removeListeners: () => (sensor.runningAt = null),
        },
    };
    return sensor;
}
