import fc from 'fast-check';
import { appFacts, PACKAGES } from '../../dev/phone';
import { FIRST_RETRY_MS } from '../../src/engine/protection/recovery';
import {
    ACCESS,
    child,
    count,
    filtering,
    HOUR,
    keys,
    post,
    rebind,
    rules,
    shade,
    standIns,
    status,
    step,
    SUMMARY,
    unbind,
} from './filtering';
import { openPhone } from './phones';

const { bank, clock, mail, messages, workChat } = PACKAGES;

describe.each(['alarm', 'call'])('a grouped %s is never removed', category => {
    const URGENT = child('urgent', { category });

    test.each([
        ['first', [SUMMARY, URGENT], null],
        ['3 s earlier', [SUMMARY, URGENT], 3000],
        ['3 s later', [URGENT, SUMMARY], 3000],
        ['an hour later', [URGENT, SUMMARY], HOUR],
    ])('when its summary comes %s', async (_, [first, second], gap) => {
        const phone = await filtering();
        phone.notify(clock, first);
        if (gap) {
            await phone.advance(gap);
        }
        await post(phone, clock, second);
        expect(keys(phone)).toContain('urgent');
    });

    test('when the summary comes to a new process', async () => {
        const phone = await filtering();
        await post(phone, clock, URGENT);
        await phone.restart();
        await post(phone, clock, SUMMARY);
        expect([keys(phone), count(phone)]).toEqual([['summary', 'urgent'], 0]);
    });

    test.each([500, 1500, 2500, 3500])('when it comes %d ms into the slow removal of its summary', async ms => {
        const phone = await filtering();
        phone.setFault('gate', { lagMs: 1000 });
        await post(phone, clock, SUMMARY, ms);
        await post(phone, clock, URGENT, 10_000);
        expect([keys(phone), count(phone)]).toEqual([['summary', 'urgent'], 0]);
    });

    test('though its neighbours are, and the summary follows once it has gone', async () => {
        const phone = await filtering();
        await step(phone, () => [child('chat'), URGENT, SUMMARY].forEach(facts => phone.notify(messages, facts)));
        expect(keys(phone)).toEqual(['summary', 'urgent']);
        await step(phone, () => phone.withdraw('urgent'));
        expect([keys(phone), count(phone)]).toEqual([[], 1]);
    });
});

test('a notification that turns into an alarm before it is cancelled stays', async () => {
    const phone = await filtering();
    phone.setFault('gate', { lagMs: 1000 });
    await post(phone, clock, { key: 'timer' }, 1500);
    await post(phone, clock, { key: 'timer', category: 'alarm' }, 10_000);
    expect([keys(phone), count(phone)]).toEqual([['timer'], 0]);
});

describe('stand-ins', () => {
    test('each app keeps its own through a kill', async () => {
        const phone = await filtering();
        await post(phone, bank);
        await post(phone, mail);
        phone.kill();
        await post(phone, mail, { key: 'latest' }, 5000);
        expect(standIns(phone)).toEqual([bank, mail]);
        expect(phone.state.replacements[0].key).toBe('latest');
    });

    test('three apps that post together with the screen off have theirs at once', async () => {
        const phone = await filtering();
        await phone.act(phone.screenOff);
        await phone.act(() => [bank, mail, messages].forEach(app => phone.notify(app)));
        phone.kill();
        expect([shade(phone), standIns(phone)]).toEqual([[], [bank, mail, messages]]);
    });

    test('one that was dismissed comes back with the next message, with no timer', async () => {
        const phone = await filtering();
        await post(phone, mail, {}, 0);
        await phone.act(() => [phone.clearShade(), phone.screenOff(), phone.notify(mail)]);
        expect([shade(phone), standIns(phone)]).toEqual([[], [mail]]);
    });

    test("a burst stays under Android's limits, and the latest is never lost", async () => {
        const phone = await filtering();
        for (let index = 0; index < 600; index++) {
            await post(phone, `com.example.extra${index % 60}`, { key: `${index}` }, 10);
        }
        await phone.advance(15_000);
        expect([count(phone), phone.state.droppedPosts, phone.pendingTimers]).toEqual([600, 0, 0]);
        expect(phone.state.replacements).toHaveLength(20);
        expect(phone.state.replacements.map(each => each.key)).toContain('599');
    });
});

describe('a call that fails once is made again', () => {
    /** Each call takes 100 ms, and the `nth` from now fails. */
    async function failCall(phone, nth, action) {
        phone.setFault('gate', { lagMs: 100 });
        action();
        await phone.advance(100 * nth - 1);
        phone.setFault('gate', { fail: true });
        await phone.advance(1);
        phone.setFault('gate');
        return phone.state.errors.map(error => error.message.split(' ').at(-1));
    }

    test.each([
        ['gate.filledSlots', 1],
        ['gate.post', 2],
        ['gate.cancel', 3],
    ])('%s, and until then the original stays, uncounted', async (call, nth) => {
        const phone = await filtering();
        expect(await failCall(phone, nth, () => phone.notify(mail))).toEqual([call]);
        expect([status(phone), shade(phone), count(phone)]).toEqual(['retrying', [mail], 0]);
        await phone.advance(FIRST_RETRY_MS);
        expect([status(phone), shade(phone), count(phone), standIns(phone)]).toEqual(['on', [], 1, [mail]]);
        await phone.advance(2000);
        expect(phone.pendingTimers).toBe(0);
    });

    test('reading the shade', async () => {
        const phone = await filtering();
        expect(await failCall(phone, 1, () => phone.notify(mail, SUMMARY))).toEqual(['gate.readShade']);
        await phone.advance(FIRST_RETRY_MS);
        expect([shade(phone), count(phone)]).toEqual([[], 1]);
    });

    test('pointing a stand-in at a later message', async () => {
        const phone = await filtering();
        await post(phone, mail, {}, 0);
        await post(phone, mail, { key: 'later' }, 900);
        // The update waits another 100 ms for its turn.
        expect(await failCall(phone, 2, () => {})).toEqual(['gate.post']);
        await phone.advance(FIRST_RETRY_MS);
        expect(phone.state.replacements).toMatchObject([{ key: 'later' }]);
    });

    test.each([
        ['the screen comes on', phone => phone.screenOn()],
        ['anything else is posted', phone => phone.withdraw(phone.notify(PACKAGES.system))],
    ])('on a sleeping phone, whose timers stall, as soon as %s', async (_, rouse) => {
        const phone = await filtering();
        await phone.act(phone.screenOff);
        await failCall(phone, 3, () => phone.notify(mail));
        await phone.advance(HOUR);
        await phone.act(() => rouse(phone));
        expect([shade(phone), count(phone)]).toEqual([[], 1]);
    });

    test('taking the stand-ins away at a reset', async () => {
        const phone = await filtering();
        await post(phone, mail);
        expect(await failCall(phone, 1, () => phone.app.settings.reset())).toEqual(['gate.clearReplacements']);
        await phone.advance(FIRST_RETRY_MS);
        expect(standIns(phone)).toEqual([]);
    });
});

describe('on connecting, the listener', () => {
    test.each([
        ['again', rebind],
        ['in a new process', phone => [phone.kill(), phone.configure({ listenerStuck: false }), phone.openApp()]],
    ])('%s, hides what came while the filter was on, and nothing older', async (_, connect) => {
        const phone = await openPhone({}, ACCESS);
        await post(phone, mail);
        await step(phone, () => phone.app.filter.setEnabled(true));
        await unbind(phone);
        await post(phone, messages);
        await post(phone, clock, { category: 'alarm' });
        expect(shade(phone)).toHaveLength(3);
        await connect(phone);
        await phone.advance(5000);
        expect([shade(phone), standIns(phone), count(phone)]).toEqual([[clock, mail], [messages], 1]);
    });

    test('leaves what came while its app was allowed', async () => {
        const phone = await filtering({ notificationRules: { rules: { [mail]: { allowed: true } } } });
        await post(phone, mail, { key: 'before' });
        await step(phone, () => phone.app.filter.setAllowed(appFacts(mail), false));
        await unbind(phone);
        await post(phone, mail, { key: 'after' });
        await rebind(phone);
        expect(keys(phone)).toEqual(['before']);
    });

    test('misses nothing after the clock has been set back', async () => {
        const phone = await openPhone({}, ACCESS);
        await step(phone, () => phone.app.filter.setEnabled(true));
        await step(phone, () => phone.app.filter.setAllowed(appFacts(mail), false));
        await step(phone, () => phone.shiftClock(-HOUR));
        await unbind(phone);
        await post(phone, mail);
        await rebind(phone);
        expect(shade(phone)).toEqual([]);
    });
});

test.each([500, 1500, 2500])('a reset %d ms into a slow removal leaves no stand-in, count or rule', async ms => {
    const phone = await filtering();
    phone.setFault('gate', { lagMs: 1000 });
    await post(phone, workChat, {}, ms);
    phone.app.settings.reset();
    await phone.advance(60_000);
    expect([standIns(phone), count(phone), rules(phone), phone.state.stored]).toEqual([[], 0, {}, {}]);
    expect(phone.pendingTimers).toBe(0);
});

test('turning the filter off ends the retries, and what they were for stays', async () => {
    const phone = await filtering();
    phone.setFault('gate', { fail: true });
    await post(phone, mail);
    await step(phone, () => phone.app.filter.setEnabled(false));
    expect(phone.pendingTimers).toBe(0);
    await step(phone, () => [phone.setFault('gate'), phone.app.filter.setEnabled(true)]);
    expect(shade(phone)).toEqual([mail]);
});

test('in any order of posts, faults and kills: alarms stay, the hidden leave a trace, and none is missed', async () => {
    const DRAFTS = { message: {}, child: {}, summary: { summary: true }, alarm: { category: 'alarm' } };
    const UPSETS = {
        kill: phone => phone.kill(),
        unbind: phone => [phone.configure({ listenerStuck: true }), phone.unbindListener()],
        sleep: phone => phone.screenOff(),
        fail: phone => phone.setFault('gate', { fail: true }),
        lag: phone => phone.setFault('gate', { lagMs: 300 }),
        hearLate: phone => phone.setFault('events', { lagMs: 700 }),
        mend(phone) {
            ['gate', 'events'].forEach(part => phone.setFault(part));
            phone.configure({ listenerStuck: false });
            phone.unlock();
            phone.send({ type: 'wake' });
        },
    };
    const move = fc.record({
        what: fc.constantFrom(...Object.keys(DRAFTS), ...Object.keys(DRAFTS), ...Object.keys(UPSETS)),
        app: fc.constantFrom(mail, bank),
        ms: fc.constantFrom(null, 0, 100, 400, 4000),
    });
    const run = async moves => {
        const phone = await filtering();
        const [alarms, messagesOf, untraced] = [[], new Map(), []];
        phone.store.subscribe(() => {
            const gone = [...messagesOf].filter(([key]) => !keys(phone).includes(key));
            untraced.push(...gone.filter(([, app]) => !standIns(phone).includes(app)));
        });
        for (const { what, app, ms } of [...moves, { what: 'mend', ms: 60_000 }]) {
            if (what in UPSETS) {
                UPSETS[what](phone);
            } else {
                const group = what === 'message' ? {} : { groupKey: app, ...(what === 'summary' && { key: app }) };
                const key = phone.notify(app, { ...DRAFTS[what], ...group });
                if (what === 'alarm') {
                    alarms.push({ key, app });
                } else if (what !== 'summary') {
                    messagesOf.set(key, app);
                }
            }
            if (ms !== null) {
                await phone.advance(ms);
            }
        }
        const besideAlarm = key => alarms.some(({ app }) => app === key);
        expect(keys(phone).filter(key => !besideAlarm(key))).toEqual(alarms.map(({ key }) => key).sort());
        expect([untraced, status(phone), phone.pendingTimers]).toEqual([[], 'on', 0]);
    };
    await fc.assert(fc.asyncProperty(fc.array(move, { maxLength: 25, size: 'max' }), run), { seed: 1, numRuns: 300 });
});
