import assert from 'node:assert/strict';
import { mend } from './moves';
import { isCovered } from './promises';
import { storedFields } from './stored';
import { TROUBLE, wordsOf } from './words';

/** What storage alone says is wanted. */
function wanted(phone) {
    const read = name => storedFields(phone.state.stored, name);
    const { guardEnabled, layer, mode } = read('guard');
    const { ranges = [], offAt } = read('schedule');
    const rules = read('appRules').rules ?? {};
    const now = new Date(phone.wall());
    const minute = 60 * now.getUTCHours() + now.getUTCMinutes();
    const inRange = !offAt && now.getUTCDay() === 1 && ranges.some(({ start, end }) => minute > start && minute < end);
    const modes = [(guardEnabled || inRange) && (mode ?? 'both'), layer].filter(Boolean);
    const draws = modes.some(each => each !== 'dim' || read('dim').intensity !== 0);
    const rate = read('panic').enabled ? 50 : read('tilt').enabled && 10;
    const rule = rules[phone.state.front];
    return {
        service: modes.length > 0 || rate || ranges.length > 0 || Object.values(rules).includes('always'),
        cover: phone.state.fullCoverBound && rule ? rule === 'always' : draws,
        rate: read('snooze').until > phone.wall() ? null : rate,
    };
}

/**
 * Within a minute of the last fault clearing, with the phone in use, what is wanted is running. Whatever would give the
 * engine a chance to retry comes before the faults clear, and so does the end of any Pause.
 */
export async function recovers(phone, app) {
    phone.endCall();
    phone.screenOff();
    phone.unlock();
    phone.openApp(app);
    phone.setFault('events');
    await phone.skip(125_000);
    mend(phone);
    // A run of crashes is the one thing that may wait for an unlock.
    if (phone.state.crashTimes.length >= 3) {
        await phone.skip(600_000);
        phone.screenOff();
        phone.unlock();
    }
    await phone.skip(57_500);
    await phone.advance(1000);

    const { service, cover, rate } = phone.state.granted.includes('overlay') && wanted(phone);
    const { notice, scene, sensorRate, fullCoverBound } = phone.state;
    assert(!service || notice, 'the service has not come back');
    assert(!cover || isCovered(phone.state), 'the cover has not come back');
    assert(!cover || !fullCoverBound || scene.host === 'accessibility', 'Full cover has not come back');
    assert(!rate || sensorRate === rate, 'the triggers have not come back');
    assert.equal(
        (phone.running && wordsOf(phone).find(words => TROUBLE.test(words))) || null,
        null,
        'a fault is still told of',
    );
}
