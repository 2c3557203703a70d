import type { DocumentName } from '../../storage/documents';
import { hasPrivateApps } from '../inputs/appRules';
import { hasSchedule } from '../inputs/schedule';
import type { State } from '../state';

/** Without these, the engine cannot know what to protect. */
const PROTECTIVE: DocumentName[] = [
    'guard',
    'appRules',
    'schedule',
    'tilt',
    'panic',
    'notifications',
    'notificationRules',
];

const anyProtective = (names: DocumentName[]) => names.some(name => PROTECTIVE.includes(name));

const whereTrue = <Name extends string>(flags: Record<Name, boolean>) =>
    (Object.keys(flags) as Name[]).filter(name => flags[name]);

/** What the user has on that needs the overlay permission, the guard that its loss switched off included. */
export function featuresInUse(state: State) {
    const { guard, tilt, panic } = state.settings;
    return whereTrue({
        guard: guard.guardEnabled || guard.layer !== null || guard.stopReason !== null,
        tilt: tilt.enabled,
        shake: panic.enabled,
        privateApps: hasPrivateApps(state),
        schedule: hasSchedule(state),
    });
}

export type Feature = ReturnType<typeof featuresInUse>[number];

/** Whatever keeps protection from being as the user asked, worst first. */
export function obstaclesOf(state: State, needs: { service: boolean; sensor: boolean }) {
    const { phone, storage, fullCover, recovery } = state;
    const { failed, shown } = state.outcome;
    return whereTrue({
        permission: !phone.canOverlay && featuresInUse(state).length > 0,
        show: failed.includes('show'),
        hide: failed.includes('hide') && shown.profile !== null,
        unreadable: anyProtective(storage.unreadable),
        crashing: needs.service && recovery.crashing,
        service: needs.service && failed.includes('service'),
        fullCoverOff: hasPrivateApps(state) && !phone.fullCoverEnabled && !phone.fullCover,
        fullCoverDead: needs.service && fullCover.dead,
        fullCoverWindow: failed.includes('fullCoverWindow'),
        sensor: needs.sensor && failed.includes('sensor'),
        battery: needs.service && phone.batteryRestricted,
        leftOff: phone.canOverlay && state.settings.guard.stopReason !== null && !state.schedule.active,
        damaged: anyProtective(storage.damaged),
        unsaved: storage.saveFailed,
    });
}

export type Obstacle = ReturnType<typeof obstaclesOf>[number];

/** These offer Try again. Home says what the rest need. */
const RETRIED: Obstacle[] = ['show', 'hide', 'unreadable', 'crashing', 'service', 'fullCoverWindow', 'sensor'];

export const isRetried = (obstacle: Obstacle) => RETRIED.includes(obstacle);
