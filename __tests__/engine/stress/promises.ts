import assert from 'node:assert/strict';

/* What must hold, in Node's assertions: they run millions of times, and Jest's own are far slower. */

export const isInUse = state => state.screenOn && !state.keyguard;

const paintsOf = fill => (fill ? [fill.ground, fill.pattern?.mark ?? fill.ground] : []);

export const isCovered = ({ scene }) =>
    [scene?.fill, scene?.band?.surround].flatMap(paintsOf).some(paint => paint.alpha > 0);

/** A call that failed is tried again after a delay, which stalls while the phone sleeps. */
export const works = ({ state }, part) => !state.faults[part]?.fail && (state.screenOn || !state.faults[part]);

/** Checked at every change, settled or not. */
export function windowIsSafe(phone) {
    const { scene, android } = phone.state;
    assert.notEqual(phone.touches, 'blocked');
    if (scene?.panic) {
        assert(
            !scene.band && !scene.handle && !scene.panel && !scene.wayOut && !scene.edgeTab,
            'a panic leaves another window up',
        );
    } else if (scene) {
        const within = (fill, windowAlpha, cap) =>
            paintsOf(fill).every(paint => paint.alpha * windowAlpha <= cap + 1e-9);
        const passing = [scene.windowAlpha, android === 11 || scene.host === 'accessibility' ? 0.92 : 0.8];
        const surround = scene.band?.takesTouches ? [1, 0.92] : passing;
        assert(within(scene.fill, ...passing) && within(scene.band?.surround, ...surround), 'a window is over its cap');
    }
}

export function phoneAgreesWithEngine(phone) {
    const engine = phone.engineState();
    const { tilt, panic, appRules } = engine.settings;
    const { state } = phone;
    const { scene, notice, warning, sensorRate, call } = state;
    assert.deepEqual({ ...engine.phone }, { ...phone.status });

    assert(!scene?.panic || engine.panic.current, 'a released panic holds touches');
    assert(!scene?.panic || (isInUse(state) && call !== 'ringing'), 'a panic is in the way');
    assert(!scene?.band?.takesTouches || (isInUse(state) && !call), 'the black surround is in the way');
    assert(
        sensorRate === null || (isInUse(state) && sensorRate === (panic.enabled ? 50 : tilt.enabled && 10)),
        'the sensor runs unneeded',
    );
    assert(state.pinDigest === null || engine.lock.hasPin || engine.lock.locked, 'a PIN is set but not asked for');

    if (
        works(phone, 'overlay') &&
        state.granted.includes('overlay') &&
        !(state.crashTimes.length >= 6 && engine.recovery.crashing)
    ) {
        const said = notice || warning || !works(phone, 'warning') || !state.granted.includes('post');
        const { pause, lifted } = engine.intent;
        const liftedHere = [pause, lifted].some(place => place && [state.front, null].includes(place.app));
        const inPrivateApp = appRules.rules[state.front] === 'always' && state.fullCoverBound;
        assert(!scene || said, 'a cover has no notification');
        assert(!engine.panic.current || !isInUse(state) || call || scene?.panic, 'a panic is not showing');
        assert(!inPrivateApp || liftedHere || isCovered(state), 'a private app is bare');
    }
}

/** The protections in force. One that is missing after a command has been lowered. */
export function protections(phone) {
    const { settings, intent, panic } = phone.engineState();
    const { guard, cover, dim, pattern, snooze, schedule } = settings;
    const atLeast = (name, value) => Array.from({ length: Math.floor(value / 2) }, (_, step) => `${name} ${2 * step}`);
    return [
        guard.guardEnabled && guard.mode,
        guard.layer && 'a layer',
        !intent.pause && 'not paused',
        !intent.lifted && 'not lifted',
        !snooze.until && 'not snoozed',
        !schedule.offAt && 'no range skipped',
        cover.shape !== 'whole' && 'reading window',
        panic.current?.kind === 'real' && 'panic',
        ...atLeast('dim', dim.intensity),
        ...atLeast('pattern', pattern.soloOpacity),
    ].filter(Boolean);
}
