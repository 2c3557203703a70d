import { PACKAGES } from '../../dev/phone';
import { expect, test } from './fixtures';

test('dragging the preview sets the window’s height, and the handle changes edge', async ({ sim, ui }) => {
    await sim.start({ settings: { cover: { bandHeight: 120 } } });
    await ui.tap('Cover, Whole screen');
    await ui.radio('Reading window').click();
    await ui.pull(ui.slider('Window height'), 0, 150, 30);
    await expect(ui.text('320 dp')).toBeVisible();
    await ui.letGo();
    await expect.poll(() => sim.phone(phone => phone.state.stored.cover)).toContain('320');
    await ui.slider('Window height').press('ArrowDown');
    await ui.radio('Left edge').click();
    expect((await ui.settings()).cover).toMatchObject({ shape: 'window', bandHeight: 316, handleEdge: 'left' });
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
    await expect(ui.text('Your private apps are not guarded')).toBeVisible();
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
