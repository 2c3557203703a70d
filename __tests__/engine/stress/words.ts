import assert from 'node:assert/strict';
import { PACKAGES } from '../../../dev/phone';
import { REASONS } from '../../../src/constants/shell';
import { isCovered, isInUse, works } from './promises';

/* Every surface's words, read as a user would read them, against what the simulated phone really shows. */

const dimmed = ({ scene }) => scene.fill.ground.alpha > 0;
const isBare = state => !isCovered(state);

const CLAIMS = [
    [/Guard is on|app is guarded|screen is guarded|^Covered |is covering|still showing|^On$|^Stuck on/, isCovered],
    [/paused|lifted|nothing to draw|is ready|not covered|screen is not guarded|^No cover/i, isBare],
    [/^Dim \+ Pattern/, state => dimmed(state) && state.scene.fill.pattern],
    [/^Dim($| in)/, state => !state.scene.fill.pattern && (dimmed(state) || state.scene.band)],
    [/^Pattern/, state => !dimmed(state) && state.scene.fill.pattern],
    [/^(Dim|Pattern|Dim \+ Pattern)$/, ({ scene }) => !scene.band],
    [/in a reading window/, ({ scene }) => scene.band],
    [/Private apps are guarded/, state => state.fullCoverBound && state.front !== PACKAGES.bank],
    [/apps are not guarded|Needs Full cover|Full cover (is not running|stopped)/, state => !state.fullCoverBound],
    [/is not drawing|^No Full cover/, ({ scene }) => scene?.host !== 'accessibility'],
    [/Tilt Shield is armed/, state => state.notice && (!isInUse(state) || state.sensorRate >= 10)],
    [/Shake to Panic is armed/, state => state.notice && (!isInUse(state) || state.sensorRate === 50)],
    [/Triggers are snoozed/, state => state.sensorRate === null],
    [/cannot cover the screen|Needs permission/, state => !state.granted.includes('overlay')],
    [/[Bb]attery (use is )?restricted/, state => state.batteryRestricted],
    [/keeps crashing|^Crashed/, state => state.crashTimes.length >= 3],
];

export const TROUBLE =
    /Try again|keeps trying|cannot run|not covered|still showing|not drawing|not running|not be read|sensor|crash|May stop/i;

/** What each surface says, leaving out any that Android is not letting the app redraw. */
export function wordsOf(phone) {
    const { notice, warning, tile, widget } = phone.state;
    const onNotice = posted => (posted ? [posted.title, posted.body] : []);
    return [
        REASONS[phone.protection().shown.reason].home,
        ...(works(phone, 'service') ? onNotice(notice) : []),
        ...(works(phone, 'warning') ? onNotice(warning) : []),
        ...(works(phone, 'shortcuts') ? [tile.detail, widget.detail] : []),
    ].flatMap(text => text.split(' · '));
}

export function wordsAreTrue(phone) {
    const { state } = phone;
    const { scene, notice, tile } = state;
    const bankIsPrivate = phone.engineState().settings.appRules.rules[PACKAGES.bank] === 'always';
    const seen = bankIsPrivate ? state : { ...state, front: null };
    for (const words of wordsOf(phone)) {
        CLAIMS.forEach(([pattern, holds]) => assert(!pattern.test(words) || holds(seen), `"${words}" is not so`));
    }
    if (works(phone, 'service') && scene?.panic && notice) {
        assert.deepEqual([notice.title, notice.body, notice.actions.length], ['Sidelong is running', '', 0]);
    }
    if (works(phone, 'shortcuts') && tile.label === 'Panic Dim') {
        assert.equal(tile.active, Boolean(scene?.panic), 'the Panic Dim tile is out of step');
    }
    if (works(phone, 'shortcuts') && works(phone, 'service') && notice?.title === 'Screen Guard is on') {
        assert(tile.active || tile.label !== 'Screen Guard', 'the tile is off under a guard that is on');
    }
}
