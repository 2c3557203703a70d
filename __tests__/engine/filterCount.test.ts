import { PACKAGES } from '../../dev/phone';
import { ACCESS, child, count, filtering, HOUR, post, shade, standIns, step, SUMMARY } from './filtering';
import { openPhone } from './phones';

describe.each([
    ['at once', null],
    ['50 ms apart', 50],
    ['3 s apart', 3000],
])('a group posted %s', (_, gap) => {
    test.each([
        ['a summary, then its child', [SUMMARY, child('a')], 1],
        ['a child, then its summary', [child('a'), SUMMARY], 1],
        ['a summary alone', [SUMMARY], 1],
        ['two messages, each with the summary', [SUMMARY, child('a'), SUMMARY, child('b')], 2],
    ])('%s', async (__, posts, expected) => {
        const phone = await filtering();
        for (const facts of posts) {
            phone.notify(PACKAGES.mail, facts);
            if (gap) {
                await phone.advance(gap);
            }
        }
        await phone.advance(2000);
        expect([shade(phone), count(phone)]).toEqual([[], expected]);
        const target = posts.findLast(facts => !facts.summary) ?? SUMMARY;
        expect(phone.state.replacements).toMatchObject([{ key: target.key }]);
    });
});

test('older mails that go with a new summary are counted', async () => {
    const phone = await openPhone({}, ACCESS);
    for (const key of ['a', 'b', 'c']) {
        await post(phone, PACKAGES.mail, child(key));
    }
    await step(phone, () => phone.app.filter.setEnabled(true));
    phone.notify(PACKAGES.mail, child('d'));
    await post(phone, PACKAGES.mail, SUMMARY, 5000);
    expect([shade(phone), count(phone)]).toEqual([[], 4]);
    expect(phone.state.replacements).toMatchObject([{ key: 'd' }]);
});

describe('each new message counts', () => {
    async function chat(phone, messages, gap, facts) {
        for (let sent = 0; sent < messages; sent++) {
            await post(phone, PACKAGES.workChat, { key: 'chat', ...facts }, gap);
        }
    }

    test.each([
        ['by its style', { messagingStyle: true }],
        ['by its category', { category: 'msg' }],
    ])('in a conversation known %s, even one that alerts once', async (_, facts) => {
        const phone = await filtering();
        await chat(phone, 10, 2500, facts);
        expect(count(phone)).toBe(10);
        await phone.advance(24 * HOUR);
        await chat(phone, 5, 300, { ...facts, alertsOnce: true });
        expect(count(phone)).toBe(5);
    });

    test('from an app that does not say they are messages', async () => {
        const phone = await filtering();
        await chat(phone, 10, 2500);
        expect(count(phone)).toBe(10);
    });

    test('when several reach the engine together', async () => {
        const phone = await filtering();
        phone.setFault('events', { fail: true });
        await chat(phone, 10, 2500, { category: 'msg' });
        await phone.act(() => phone.setFault('events'));
        expect(count(phone)).toBe(10);
    });

    test('across kills, but not a message posted again', async () => {
        const phone = await filtering();
        for (const when of [1, 2, 2, 3]) {
            await chat(phone, 1, 1000, { category: 'msg', when });
            await phone.restart();
        }
        expect(count(phone)).toBe(3);
    });
});

describe('user report: NotiFilter: a notification that updates itself counts once', () => {
    test('every second', async () => {
        const phone = await filtering();
        for (let update = 0; update < 100; update++) {
            await post(phone, PACKAGES.cafe, { key: 'order' });
        }
        expect([shade(phone), standIns(phone), count(phone)]).toEqual([[], [PACKAGES.cafe], 1]);
    });

    test.each([
        ['with the same time', { when: 5 }],
        ['asking to alert once', { alertsOnce: true }],
        ['with a progress bar', { progressBar: true }],
        ['in the progress category', { category: 'progress' }],
    ])('every minute %s, across kills, and is written once', async (_, facts) => {
        const phone = await filtering();
        for (let update = 1; update <= 100; update++) {
            await post(phone, PACKAGES.cafe, { key: 'order', ...facts }, 60_000);
            if (update % 25 === 0) {
                await phone.restart();
            }
        }
        expect([shade(phone), standIns(phone), count(phone)]).toEqual([[], [PACKAGES.cafe], 1]);
        expect(phone.calls['settings.set']).toBe(1);
    });
});

describe('the day', () => {
    const toMidnight = (phone, utcOffsetMs) => 24 * HOUR - ((phone.wall() + utcOffsetMs) % (24 * HOUR));
    const zone = hours => ({ utcOffsetMs: hours * HOUR, nextOffsetMs: hours * HOUR });

    test.each([0, 5.5, -8])("starts at midnight in the phone's zone, %d h from UTC", async hours => {
        const phone = await filtering({}, zone(hours));
        await post(phone, PACKAGES.messages);
        await phone.act(() => phone.shiftClock(toMidnight(phone, hours * HOUR) - 1));
        expect(count(phone)).toBe(1);
        await phone.act(() => phone.shiftClock(1));
        expect(phone.storedDocument('notifications')).toMatchObject({ hiddenToday: 0, fingerprints: [] });
    });

    test('does not start again on travelling west just after midnight, nor at the second midnight', async () => {
        const phone = await filtering({}, zone(1));
        phone.shiftClock(toMidnight(phone, HOUR) - 60_000);
        await step(phone, () => [1, 2, 3, 4].forEach(() => phone.notify(PACKAGES.mail)));
        await phone.advance(120_000);
        await post(phone, PACKAGES.mail);
        await step(phone, () => phone.configure(zone(0)));
        await phone.restart();
        expect(count(phone)).toBe(1);
        await post(phone, PACKAGES.mail, {}, 2 * HOUR);
        await post(phone, PACKAGES.mail);
        expect(count(phone)).toBe(3);
    });

    test('starts on travelling east past midnight, and when a wrong date is put right', async () => {
        const phone = await filtering();
        phone.shiftClock(toMidnight(phone, 0) - 60_000);
        await post(phone, PACKAGES.mail);
        await step(phone, () => phone.configure(zone(1)));
        expect(count(phone)).toBe(0);
        await post(phone, PACKAGES.mail);
        await step(phone, () => phone.shiftClock(-30 * 24 * HOUR));
        expect(count(phone)).toBe(0);
    });
});
