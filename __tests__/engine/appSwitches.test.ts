import { PACKAGES, REBIND_MS } from '../../dev/phone';
import { OBSTACLES } from '../../src/constants/shell';
import { LEAVE_MS } from '../../src/engine/inputs/frontApp';
import { CONNECT_MS } from '../../src/engine/inputs/fullCover';
import { alphas, GUARD_ON } from './phones';
import { front, inApp } from './ruledApps';

const { bank, launcher, messages } = PACKAGES;

test('a late event that is the first heard after a reconnection leaves a private app covered', async () => {
    const phone = await inApp(bank);
    phone.reconnectFullCover();
    await phone.advance(REBIND_MS);
    phone.send(front(messages));
    await phone.advance(60_000);
    expect(phone.visibleScene).not.toBeNull();
});

test('a private app that returns with a dialog on top stays covered through a late event', async () => {
    const phone = await inApp(messages, {}, { stillApps: true });
    phone.send(front(bank, 'other'));
    await phone.advance(300);
    phone.send(front(messages));
    await phone.advance(60_000);
    expect(phone.visibleScene).not.toBeNull();
});

test('going Home from an app that is not private does not wait for Recents', async () => {
    const phone = await inApp(messages, { ...GUARD_ON, appRules: { rules: { [launcher]: 'never' } } });
    phone.goHome();
    await phone.advance(LEAVE_MS);
    expect(phone.visibleScene).toBeNull();
});

test('a process that starts with Full cover already dead stops waiting for it, and says so', async () => {
    const phone = await inApp(messages);
    phone.killFullCover();
    phone.kill();
    await phone.advance(REBIND_MS);
    expect(phone.visibleScene).not.toBeNull();
    await phone.advance(CONNECT_MS);
    expect([phone.visibleScene, phone.state.notice.title]).toEqual([null, OBSTACLES.fullCoverDead.title]);
});

test('an app that is made private again has the usual cover, and not the faint one that it once had', async () => {
    const phone = await inApp(bank);
    const usual = alphas(phone.visibleScene);
    await phone.act(() => phone.app.cover.setAppCover(bank, { shape: 'whole', intensity: 20 }));
    expect(alphas(phone.visibleScene)[0]).toBe(0.2);
    await phone.act(() => phone.app.cover.setAppRule(bank, null));
    await phone.act(() => phone.app.cover.setAppRule(bank, 'always'));
    expect(alphas(phone.visibleScene)).toEqual(usual);
});
