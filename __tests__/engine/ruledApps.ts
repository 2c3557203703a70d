import { PACKAGES } from '../../dev/phone';
import { LATE_MS } from '../../src/engine/inputs/frontApp';
import { EVERYTHING, phoneIn } from './phones';

export const FULL = { granted: EVERYTHING };
export const RULES = { appRules: { rules: { [PACKAGES.bank]: 'always', [PACKAGES.photos]: 'never' } } };

export const front = (packageName, kind = 'activity') => ({ type: 'frontWindow', window: { packageName, kind } });

/** A phone that has been in this app for a while. Bank is always guarded and Photos never. */
export async function inApp(packageName, settings = {}, options = {}) {
    const phone = await phoneIn(packageName, { ...RULES, ...settings }, { ...FULL, ...options });
    await phone.advance(LATE_MS);
    return phone;
}

/** Opens an app and stays until every transition is over. */
export async function stayIn(phone, packageName) {
    phone.openApp(packageName);
    await phone.advance(10_000);
}
