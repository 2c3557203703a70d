import { PACKAGES } from '../../dev/phone';
import { DEFAULTS } from '../../src/storage/documents';
import { EVERYTHING, openPhone } from '../engine/phones';

const TRUNCATED = {
    guard: '{"version":1,"guardEnabled":tr',
    appRules: `{"version":1,"rules":{"${PACKAGES.bank}":"alw`,
    notificationRules: `{"version":1,"rules":{"${PACKAGES.mail}":{"allowed":true,"lab`,
};
const damaged = phone => phone.engineState().storage.damaged;

test.each(Object.entries(TRUNCATED))(
    'a truncated %s document is told of outside the app, and left alone',
    async (name, text) => {
        const phone = await openPhone({}, { stored: { [name]: text } });
        expect([damaged(phone), phone.engineState().settings, phone.pendingTimers]).toEqual([[name], DEFAULTS, 0]);
        expect(phone.state).toMatchObject({
            warning: { title: 'Some settings were damaged' },
            widget: { detail: 'Off · Settings damaged' },
        });
        expect(phone.state.stored).toEqual({ [name]: text });
    },
);

test.each(['', 'null', '7', '[]', '"on"', '\0\0\0'])('%j is damage, and not an empty document', async text => {
    expect(damaged(await openPhone({}, { stored: { guard: text } }))).toEqual(['guard']);
});

test('the text is kept, and the notice outlasts changes and restarts, until the user is done', async () => {
    const phone = await openPhone({}, { stored: { appRules: TRUNCATED.appRules }, granted: EVERYTHING });
    await phone.act(() => phone.app.cover.setAppRule(PACKAGES.photos, 'never'));
    await phone.restart();
    expect([damaged(phone), phone.engineState().settings.appRules.rules]).toEqual([
        ['appRules'],
        { [PACKAGES.photos]: 'never' },
    ]);
    await phone.act(phone.app.settings.acceptDamage);
    expect(phone.state.warning).toBeNull();
    await phone.restart();
    expect([damaged(phone), phone.state.stored['appRules.damaged']]).toEqual([[], TRUNCATED.appRules]);
});

test('the text is copied before it is overwritten', async () => {
    const phone = await openPhone({}, { stored: { guard: TRUNCATED.guard }, faults: { storageWrite: { lagMs: 100 } } });
    const kept = [];
    phone.store.subscribe(({ stored }) => kept.push(Object.values(stored).includes(TRUNCATED.guard)));
    phone.app.send('on');
    await phone.advance(1000);
    expect([new Set(kept), phone.storedDocument('guard').guardEnabled]).toEqual([new Set([true]), true]);
});
