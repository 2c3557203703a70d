import { PACKAGES, PERMISSIONS } from '../../dev/phone';
import { evenly, measureAlpha, measurePreview, ranging } from '../support/pixels';
import { expect, test } from './fixtures';

test('dragging the preview sets the window’s height, and the handle changes edge', async ({ sim, ui }) => {
    await sim.start({ settings: { cover: { bandHeight: 120 } } });
    await ui.tap('Cover, Whole screen');
    await ui.radio('Reading window').click();
    await ui.pull(ui.slider('Window height'), 0, 220, 30);
    await expect(ui.text('320 dp')).toBeVisible();
    await ui.letGo();
    await expect.poll(() => sim.phone(phone => phone.state.stored.cover)).toContain('320');
    await ui.slider('Window height').press('ArrowDown');
    await ui.radio('Left edge').click();
    expect((await ui.settings()).cover).toMatchObject({ shape: 'window', bandHeight: 316, handleEdge: 'left' });
});

test('on a turned phone Cover states the height that the band has, and keeps the upright one', async ({ sim, ui }) => {
    await sim.start({ width: 360, rotation: 90, settings: { cover: { shape: 'window', bandHeight: 320 } } });
    await ui.tap(/^Cover/);
    await expect(ui.slider('Window height')).toHaveAttribute('aria-valuenow', '216');
    await expect(ui.text('Upright, the window is 320 dp')).toBeVisible();
    await ui.slider('Window height').press('ArrowUp');
    expect((await ui.settings()).cover.bandHeight).toBe(320);
    await ui.slider('Window height').press('ArrowDown');
    expect((await ui.settings()).cover.bandHeight).toBe(212);
});

test('Black is offered only under Android’s limit, is previewed, and is remembered', async ({ sim, ui }) => {
    await sim.start();
    await ui.tap(/^Cover/);
    await ui.radio('Reading window').click();
    await expect(ui.radio('Textured')).toBeChecked();
    await ui.radio('Black').click();
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(evenly(0.92));
    expect(await measurePreview(ui.part('preview'), 54)).toEqual(evenly(0.72));
    await ui.radio('Whole screen').click();
    await expect(ui.radio('Black')).toBeHidden();
    await ui.radio('Reading window').click();
    await expect(ui.radio('Black')).toBeChecked();
    await sim.phone(phone => phone.grant('fullCover'));
    await expect(ui.radio('Black')).toBeHidden();
});

test('the edge tab is off until it is asked for, and can change sides', async ({ sim, ui }) => {
    await sim.start();
    await ui.tap(/^Cover/);
    await expect(ui.radio('Left edge')).toBeHidden();
    await ui.toggle('Edge tab').click();
    await ui.radio('Left edge').click();
    expect((await ui.settings()).cover).toMatchObject({ edgeTab: true, handleEdge: 'left' });
});

test('Never rules alone say that they need Full cover', async ({ sim, ui }) => {
    await sim.start({ settings: { appRules: { rules: { [PACKAGES.photos]: 'never' } } } });
    await ui.tap(/^Cover/);
    await expect(ui.text('Rules for apps need Full cover')).toBeVisible();
    await expect(ui.button('Private apps, 1 rule needs Full cover')).toBeVisible();
    await sim.phone(phone => phone.grant('fullCover'));
    await expect(ui.button('Private apps, 1 never guarded')).toBeVisible();
    await expect(ui.text('Rules for apps need Full cover')).toBeHidden();
});

test('a Full cover that is switched on but not running says so, and leads to Android’s switch', async ({ sim, ui }) => {
    await sim.start({ granted: PERMISSIONS });
    await ui.tap(/^Cover/);
    await sim.phone(phone => phone.killFullCover());
    await expect(ui.text('Waiting for Android to start it')).toBeVisible();
    await sim.act('Phone', '+30 s');
    await expect(ui.text('Switched on, but not running')).toBeVisible();
    await expect(ui.toggle('Full cover')).toBeChecked();
    for (const way of [ui.button('Open Accessibility'), ui.toggle('Full cover')]) {
        await way.click();
        await expect(sim.screen.getByRole('switch', { name: 'Sidelong' })).toBeChecked();
        await sim.press('Back');
    }
    await sim.phone(phone => phone.configure({ fullCoverStuck: false }));
    await expect(ui.text('not running')).toHaveCount(0);
});

test('Private apps states its limits', async ({ sim, ui }) => {
    await sim.start({ granted: PERMISSIONS });
    await ui.tap(/^Cover/);
    await ui.tap(/^Private apps/);
    await expect(ui.text('In split screen, Android names only the app used last')).toBeVisible();
    await expect(ui.text('Recents keeps the cover for 8 s')).toBeVisible();
});

test('a private app gets a cover of its own, which the preview, the list and the app all show', async ({ sim, ui }) => {
    await sim.start({ granted: PERMISSIONS, settings: { appRules: { rules: { [PACKAGES.bank]: 'always' } } } });
    await ui.tap(/^Cover/);
    await ui.tap(/^Private apps/);
    await ui.tap('Cover for Bank, Usual cover');
    await ui.radio('Its own cover').click();
    await expect(ui.slider('Intensity')).toHaveAttribute('aria-valuenow', '72');
    await sim.phone(phone => phone.resetCalls());
    const writes = () => sim.phone(phone => phone.calls['settings.set'] ?? 0);
    await ui.pull(ui.slider('Intensity'), 160, 0, 30);
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(0.9, 0.92));
    expect(await writes()).toBe(0);
    await ui.letGo();
    await expect.poll(writes).toBe(1);
    expect((await ui.settings()).dim.intensity).toBe(72);
    await sim.open('Bank');
    await expect.poll(() => measureAlpha(sim)).toEqual(ranging(0.9, 0.92));

    await sim.open('Sidelong');
    await ui.radio('Reading window').click();
    await ui.slider('Intensity').press('Home');
    await ui.tap('Back');
    await ui.tap(/^Cover for Bank, Reading window · 10\s%$/);
    await ui.radio('Usual cover').click();
    expect((await ui.settings()).appRules).toEqual({ rules: { [PACKAGES.bank]: 'always' }, covers: {} });
});

test('Full cover asks for consent first, and one tap switches it off', async ({ sim, ui }) => {
    await sim.start();
    await ui.tap(/^Cover/);
    await ui.toggle('Full cover').click();
    await ui.tap('No thanks');
    await expect(ui.toggle('Full cover')).not.toBeChecked();
    expect(await sim.phone(phone => phone.calls['phone.openPage'])).toBeUndefined();

    await ui.toggle('Full cover').click();
    await ui.tap('Agree');
    await expect.poll(() => sim.phone(phone => phone.calls['phone.openPage'])).toBe(1);
    await sim.press('Back');
    await expect(ui.text('Allow restricted settings')).toBeVisible();
    await sim.phone(phone => phone.grant('fullCover'));
    await expect(ui.toggle('Full cover')).toBeChecked();
    await ui.toggle('Full cover').click();
    await expect(ui.toggle('Full cover')).not.toBeChecked();
});

test('private apps can be edited with Full cover off, and Home warns that they are not guarded', async ({
    sim,
    ui,
}) => {
    await sim.start({ settings: { appRules: { rules: { 'com.example.gone': 'always' } } } });
    await expect(ui.text('Private apps are not guarded')).toBeVisible();
    await ui.tap('Cover, Whole screen · 1 private app');
    await ui.tap(/^Private apps/);
    for (const [row, rule] of [
        ['Bank', 'Always guard'],
        ['Photos', 'Never guard'],
        ['com.example.gone, Always guard', 'No rule'],
    ]) {
        await ui.tap(row);
        await ui.radio(rule).click();
    }
    await expect(ui.button('Bank, Always guard')).toBeVisible();
    expect((await ui.settings()).appRules.rules).toEqual({ [PACKAGES.bank]: 'always', [PACKAGES.photos]: 'never' });

    await ui.tap('Clear all rules');
    await ui.tap('Clear');
    await expect(ui.button('Bank')).toBeVisible();
    expect((await ui.settings()).appRules.rules).toEqual({});
});
