import { filterStatus } from '../../src/engine/notifications/select';
import { openPhone } from './phones';

export const ACCESS = { granted: ['overlay', 'post', 'listener'] };
export const ON = { notifications: { filterEnabled: true } };
export const HOUR = 3_600_000;
export const SUMMARY = { key: 'summary', groupKey: 'inbox', summary: true };
export const child = (key, facts) => ({ key, groupKey: 'inbox', ...facts });

export const filtering = (settings = {}, options = {}) => openPhone({ ...ON, ...settings }, { ...ACCESS, ...options });
export const count = phone => phone.engineState().settings.notifications.hiddenToday;
export const rules = phone => phone.engineState().settings.notificationRules.rules;
export const status = phone => filterStatus(phone.engineState());
export const shade = phone => phone.state.shade.map(({ facts }) => facts.app.packageName);
export const keys = phone => phone.state.shade.map(({ facts }) => facts.key).sort();
export const standIns = phone => phone.state.replacements.map(({ packageName }) => packageName).sort();

/** Posts, and lets `ms` pass. */
export async function post(phone, packageName, facts, ms = 1000) {
    phone.notify(packageName, facts);
    await phone.advance(ms);
}

/** Does something, and lets a second pass, so that what follows is plainly later. */
export async function step(phone, action) {
    action();
    await phone.advance(1000);
}

export const unbind = phone => step(phone, () => [phone.configure({ listenerStuck: true }), phone.unbindListener()]);
export const rebind = phone =>
    step(phone, () => [phone.configure({ listenerStuck: false }), phone.app.filter.rebind()]);
