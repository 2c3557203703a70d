import { PACKAGES, READING_PITCH } from '../../dev/phone';
import { phoneIn } from './phones';

/** Reading in Messages, with Tilt Shield on. */
export async function shielded({ tilt, ...settings } = {}, options = {}) {
    const layers = { dim: { intensity: 30 }, pattern: { opacity: 10, soloOpacity: 40 } };
    const shield = { enabled: true, baselinePitch: READING_PITCH, ...tilt };
    const phone = await phoneIn(PACKAGES.messages, { tilt: shield, ...layers, ...settings }, options);
    await phone.advance(1500);
    return phone;
}

/** Holds the phone at each pitch for two seconds, and says at which of them the shield covered. */
export async function coveredAt(phone, ...pitches) {
    const covered = [];
    for (const pitch of pitches) {
        phone.hold(pitch);
        await phone.advance(2000);
        covered.push(Boolean(phone.state.scene?.wayOut));
    }
    return covered;
}
