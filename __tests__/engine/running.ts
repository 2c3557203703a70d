import { GUARD_ON } from './phones';

export const ALL_ON = { ...GUARD_ON, tilt: { enabled: true, baselinePitch: 40 }, panic: { enabled: true } };

/** Everything in `ALL_ON` runs, nothing is said to be wrong, and nothing is left waiting. */
export function expectRunning(phone) {
    expect(phone.visibleScene.fill.ground.alpha).toBeGreaterThan(0);
    expect(phone.state).toMatchObject({
        notice: { title: 'Screen Guard is on', body: expect.stringMatching(/^Dim/) },
        tile: { active: true, detail: 'On' },
        widget: { active: true, detail: 'On' },
        sensorRate: 50,
        warning: null,
        alarmAt: null,
        toasts: [],
    });
    expect([phone.storedDocument('guard').guardEnabled, phone.protection().obstacles, phone.pendingTimers]).toEqual([
        true,
        [],
        0,
    ]);
}
