import { hasPrivateApps } from '../inputs/appRules';
import { hasSchedule } from '../inputs/schedule';
import type { State } from '../state';
import { type Command, COMMAND_IDS, COMMANDS } from './commands';
import { type Cover, coverOf } from './cover';
import { type Level, levelOf } from './level';
import { type Obstacle, obstaclesOf } from './obstacles';
import { restingCover } from './resting';
import { type Surface, surfaceOf } from './surface';
import { isSwitchedOn, listens, type TriggerStatus, triggerStatus } from './triggers';

/** Everything that draws or describes the cover reads this, and decides nothing. */
export interface Protection {
    /** What should cover the screen, and why. */
    cover: Cover;
    /** What really does. Words follow this, so that they never run ahead of the screen. */
    shown: Cover;
    surface: Surface;
    level: Level | null;
    tilt: TriggerStatus;
    shake: TriggerStatus;
    /** A real panic is on, even if it has stepped aside. */
    panicking: boolean;
    /** Something is on that needs the service, and nothing rules it out. */
    runsService: boolean;
    obstacles: Obstacle[];
    /** Those that would do something now. */
    commands: Command[];
}

/** With Restricted battery use, a service that is not running cannot be started from the background. */
const serviceBarred = ({ phone }: State) => phone.batteryRestricted && !phone.serviceRunning && phone.app !== 'visible';

function protectionOf(state: State): Protection {
    const surface = surfaceOf(state);
    const resting = restingCover(state);
    const cover = coverOf(state, resting, surface.cap);
    const { shown } = state.outcome;
    const level = cover.reason === resting.reason ? levelOf(resting, surface.cap) : null;
    const [tilt, shake] = [triggerStatus(state, 'tilt'), triggerStatus(state, 'panic')];
    const panicking = state.panic.current?.kind === 'real';

    const waiting = [tilt, shake].some(isSwitchedOn) || hasPrivateApps(state) || hasSchedule(state);
    const needsService = state.phone.canOverlay && (resting.reason !== 'off' || panicking || waiting);
    const obstacles = obstaclesOf(state, { service: needsService, sensor: [tilt, shake].some(listens) });

    const runsService = needsService && !state.recovery.crashing && !serviceBarred(state);

    const situation = { cover, shown, surface, level, tilt, shake, panicking, runsService, obstacles };
    const commands = COMMAND_IDS.filter(
        id => COMMANDS[id].applies(situation, state) && (!panicking || COMMANDS[id].inPanic),
    );
    return { ...situation, commands };
}

const resolved = new WeakMap<State, Protection>();

/** Pure, and worked out once for each state however many ask. */
export function resolve(state: State): Protection {
    const protection = resolved.get(state) ?? protectionOf(state);
    resolved.set(state, protection);
    return protection;
}
