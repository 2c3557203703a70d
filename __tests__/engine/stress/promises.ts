import assert from 'node:assert/strict';
import { TEST_PIN } from '../../../dev/phone';
import { guardStatus } from '../../../src/engine/protection/resolve';
import { decode } from '../../../src/storage/format';
import { SECRET_TEXT } from './moves';

/* What must hold, in Node's assertions: they run millions of times, and Jest's own are far slower. */

/** A call that failed is tried again after a delay, which stalls while the phone sleeps. */
const works = ({ state }, part) => !state.faults[part]?.fail && (state.screenOn || !state.faults[part]);

/** Checked at every change, settled or not. */
export function windowIsSafe(phone) {
    const { scene, android } = phone.state;
    assert.notEqual(phone.touches, 'blocked');
    if (scene?.panic) {
        assert.equal(scene.band, null, 'a panic leaves the handle up');
    } else if (scene) {
        const cap = android === 11 || scene.host === 'accessibility' ? 0.92 : 0.8;
        const paints = [scene.fill, scene.band?.surround].flatMap(fill => [fill?.ground, fill?.pattern?.mark]);
        assert(
            paints.every(paint => !paint || paint.alpha * scene.windowAlpha <= cap + 1e-9),
            'a window that passes touches is over the cap',
        );
    }
}

export function phoneAgreesWithEngine(phone) {
    if (!phone.running || phone.state.faults.events?.fail) {
        return;
    }
    const state = phone.engineState();
    const { guard, tilt, panic, app } = state.settings;
    const { scene, notice, tile, widget, sensorRate, screenOn, keyguard, call } = phone.state;
    const inUse = screenOn && !keyguard;
    const home = guardStatus(state);
    assert.deepEqual(state.phone, phone.status);

    if (works(phone, 'overlay')) {
        assert.equal(Boolean(scene?.panic), state.panic !== null && inUse && call !== 'ringing', 'who takes touches');
        assert.equal(state.covering, scene !== null, 'the preview is wrong about the overlay');
        assert(!scene || notice || (state.panic && state.panic.kind !== 'real'), 'an overlay has no service');
    }
    const mode = guard.layer ?? guard.mode;
    const draws = mode !== 'dim' || state.settings.dim.intensity > 0;
    assert(home === 'off' || notice, 'Home says On with no service');
    assert(home !== 'on' || !inUse || !draws || state.frontRule || scene, 'Home says On with no overlay');

    if (works(phone, 'shortcuts')) {
        const hasTool = app.shortcutTool === 'guard' || [app.shortcutTool, 'both'].includes(mode);
        const active = app.shortcutTool === 'panicDim' ? state.panic?.kind === 'real' : home === 'on' && hasTool;
        assert.deepEqual([tile.active, widget.active], [active, active], 'the tile or the widget is out of step');
    }
    const needed = inUse && notice && (panic.enabled ? 50 : tilt.enabled && 10);
    assert(sensorRate === null || sensorRate === needed, 'the sensor runs unneeded');
    assert(phone.state.pinDigest === null || state.lock.hasPin, 'a PIN is set but not asked for');
}

export function storageHoldsNoSecret(phone) {
    const stored = Object.values(phone.state.stored).join();
    assert(!stored.includes(SECRET_TEXT) && !new RegExp(`\\b${TEST_PIN}\\b`).test(stored), 'a secret is in storage');
}

/** The protections in force. One that is missing after a command has been lowered. */
export function protections(phone) {
    const { settings, pausedUntil, panic, frontRule } = phone.engineState();
    const { guard, tilt, cover } = settings;
    const mode = guard.layer ?? (guard.guardEnabled && guard.mode);
    return [
        mode && mode !== 'pattern' && 'dim',
        mode && mode !== 'dim' && 'pattern',
        pausedUntil === null && 'not paused',
        cover.shape === 'window' && 'reading window',
        tilt.enabled && 'tilt',
        tilt.baselinePitch !== null && `baseline ${tilt.baselinePitch}`,
        settings.panic.enabled && 'shake',
        panic?.kind === 'real' && 'panic',
        frontRule === 'always' && 'private app',
    ].filter(Boolean);
}

/** Follows one field: storage must hold its last acknowledged value, or one asked for since. */
export function createLedger() {
    const asked = [];
    let acknowledged = null;
    let resets = 0;
    let lastReset = 0;
    return {
        track(value, saving) {
            const index = asked.push(value) - 1;
            const clean = resets === 0;
            saving.then(saved => (acknowledged = saved && clean && index >= lastReset ? index : acknowledged));
        },
        trackReset(resetting) {
            [acknowledged, lastReset] = [null, asked.length];
            resets++;
            resetting.then(() => resets--);
        },
        check(phone) {
            const { intensity } = decode('dim', phone.state.stored.dim ?? null);
            assert(acknowledged === null || asked.includes(intensity, acknowledged), 'an acknowledged write is lost');
        },
    };
}
