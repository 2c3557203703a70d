/** The Kotlin cannot run without Android. These read it, to keep the lines that a promise rests on from being lost. */
import { captures, KOTLIN, MAIN, readTree } from '../../scripts/android/project';

const code = Object.fromEntries(
    Object.entries(readTree(`${MAIN}/${KOTLIN}`)).map(([file, text]) => [
        file,
        text.replace(/\/\*[\s\S]*?\*\/|\/\/.*/g, '').replace(/\s+/g, ' '),
    ]),
);
const everything = Object.values(code).join(' ');
const filesWith = pattern => Object.keys(code).filter(file => pattern.test(code[file]));

test('user report: pineapple-lock-screen: from Android 14 the tile opens the app only with a PendingIntent', () => {
    expect(captures(everything, /startActivityAndCollapse\((\w+)/g)).toEqual(['PendingIntent', 'activity']);
    expect(code['shortcuts/ShortcutTile.kt']).toMatch(
        />= Build.VERSION_CODES.UPSIDE_DOWN_CAKE\) \{ startActivityAndCollapse\(PendingIntent[^}]*\} else/,
    );
});

test("user report: red-moon: every window is added in one place, which holds it to the system's touch limit", () => {
    expect(filesWith(/WindowManager::class|<WindowManager>|windowManager/)).toEqual(['overlay/OverlayWindow.kt']);
    expect(code['overlay/OverlayWindow.kt']).toContain(
        'val limit = if (trusted || wanted.touchable) 1f else touchLimit() ' +
            'val next = wanted.copy(alpha = wanted.alpha.coerceAtMost(limit))',
    );
    expect(captures(everything, /\(view, layoutParams\((\w+)\)/g)).toEqual(['next', 'next']);
});

test('user report: NotiFilter: the tap target is kept before the engine can cancel, with its app as the fallback', () => {
    expect(code['notifications/GateService.kt']).toMatch(/rememberTarget\(.*contentIntent\) return factsOf/);
    expect(code['notifications/GateService.kt']).toContain('Events.notification(take(posted))');
    expect(code['notifications/Replacements.kt']).toContain('targets.get(key) ?: launcherOf(packageName)');
});

test('user report: wallet-app: a private app is kept out of Recents before and after Android 13', () => {
    expect(code['system/AppWindow.kt']).toMatch(
        /TIRAMISU\) \{ activity\.setRecentsScreenshotEnabled\(!isPrivate\) \} else \{[^}]*FLAG_SECURE/,
    );
    expect(filesWith(/FLAG_SECURE/)).toEqual(['system/AppWindow.kt']);
});

test("a notification's title and text are never read", () => {
    const extras = captures(everything, /\bextras\b\.?\w*\(?([\w.]*)/g);
    expect(extras.sort()).toEqual(
        ['CALL_TYPE', 'MEDIA_SESSION', 'PROGRESS_INDETERMINATE', 'PROGRESS_MAX', 'TEMPLATE'].map(
            name => `Notification.EXTRA_${name}`,
        ),
    );
    expect(everything).not.toMatch(/tickerText|contentView|publicVersion/);
});

test('of an accessibility event, only the package, the class and the kind of change are read', () => {
    expect(captures(code['overlay/FullCoverService.kt'], /\bevent\??\.(\w+)/g)).toEqual([
        'packageName',
        'eventType',
        'className',
        'contentChangeTypes',
    ]);
});

test('a pane that goes away is not reported as a window that came to the front', () => {
    expect(code['overlay/FullCoverService.kt']).toContain('!isPaneLeaving(event)) { Inbox.post(Events.frontWindow(');
});

test('Full cover hears redraws, scrolls and taps only while some app is being watched for them', () => {
    expect(code['overlay/FullCoverService.kt']).toContain(
        'info.eventTypes = front or (if (quietUntil.isEmpty()) 0 else SIGNS_OF_LIFE)',
    );
});

test('with the filter off no notification is described, and an app is looked up once', () => {
    expect(code['notifications/GateService.kt']).toContain('if (watching && isForeign(posted)) Inbox.post');
    expect(code['notifications/AppDirectory.kt']).toContain('described.get(packageName) ?: lookUp(packageName)');
});

test('a refused promotion neither crashes nor stops the sticky service', () => {
    expect(filesWith(/startForeground\(/)).toEqual(['service/StickyService.kt']);
    expect(code['service/StickyService.kt']).toMatch(
        /try \{ startForeground\([^}]*\} catch \(\w+: IllegalStateException/,
    );
    expect(captures(everything, /return (START_\w+)/g)).toEqual(['START_STICKY']);
    expect(everything).not.toMatch(/stopSelf|startForegroundService/);
});

test("a restart that comes after the engine's own start keeps the engine's notification", () => {
    expect(code['service/RunningServices.kt']).toContain('it.foreground && it.pid == Process.myPid()');
    expect(code['service/StickyService.kt']).toContain('if (isGuardServiceRunning()) shownNotification() else null');
});

test('on the lock screen, the tile, the widget and shortcuts pass only commands that cannot lower protection', () => {
    expect(captures(code['shortcuts/LockScreen.kt'], /"(\w+)"/g)).toEqual(['shortcutOn', 'retry']);
    expect(code['shortcuts/ShortcutTile.kt']).toMatch(/if \(needsPhoneUnlock\(face.command\) \|\| [^{]* unlockAndRun/);
    expect(code['shortcuts/CommandReceiver.kt']).toContain('if (!needsPhoneUnlock(command)) Inbox.postFrom');
    expect(code['shortcuts/LauncherShortcutActivity.kt']).toContain('|| needsPhoneUnlock(command)) return finish()');
});

test('the Kotlin stores nothing', () => {
    expect(filesWith(/SharedPreferences|java\.io\.File|openFileOutput|[cC]acheDir|filesDir|SQLite/)).toEqual([]);
});

test('the exported Activity reads no intent and sends no event', () => {
    expect(code['MainActivity.kt']).not.toMatch(/intent|Inbox/i);
});

test('every PendingIntent is immutable', () => {
    const flags = captures(everything, /PendingIntent\.get\w+\(.*?PendingIntent\.(FLAG_\w+)\)/g);
    expect(flags).toEqual(everything.match(/PendingIntent\.get/g).map(() => 'FLAG_IMMUTABLE'));
});
