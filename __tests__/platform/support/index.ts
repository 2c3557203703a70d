import { keychainStandIn } from './keychain';
import { notifeeStandIn } from './notifee';
import { sensorStandIn } from './sensor';
import { shellStandIn } from './shell';

// quick-crypto has Node's API, and needs a phone for everything under it.
jest.mock('react-native-quick-crypto', () => ({ ...require('node:crypto'), Buffer: require('node:buffer').Buffer }));

// A test's first process may have to transform React Native and the libraries.
jest.setTimeout(120_000);

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function storageStandIn(rows) {
    return {
        getValues: async (name, keys) => keys.map(key => ({ key, value: rows.get(`${name}/${key}`) ?? null })),
        setValues: async (name, entries) => entries.forEach(({ key, value }) => rows.set(`${name}/${key}`, value)),
        clearStorage: async () => rows.clear(),
    };
}

/** A new process. The libraries' own JavaScript runs, over stand-ins for their native halves and for the Kotlin. */
export function newProcess({ apiLevel = 36, rows = new Map() } = {}) {
    jest.resetModules();
    jest.useFakeTimers().clearAllTimers();
    const rn = require('react-native');
    Object.defineProperties(rn.Platform, { OS: { value: 'android' }, Version: { value: apiLevel } });

    const notifee = notifeeStandIn(rn);
    const sensor = sensorStandIn(rn);
    const keychain = keychainStandIn();
    const shell = shellStandIn(notifee);
    const permissions = { requestPermission: jest.fn() };
    Object.assign(rn.NativeModules, shell.modules, {
        NotifeeApiModule: notifee.module,
        PermissionsAndroid: permissions,
        RNAsyncStorage: storageStandIn(rows),
        RNKeychainManager: keychain.module,
        RNSensorsAccelerometer: sensor.module,
    });
    return { rn, native: rn.NativeModules, notifee, sensor, keychain, shell, permissions, rows };
}

export function newPorts(options?) {
    return { ...newProcess(options), ports: require('../../../src/platform').createPorts() };
}
