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
    expect(captures(everything, /startActivityAndCollapse\(face\.(\w+)/g)).toEqual(['pendingTap', 'activityIntent']);
    expect(code['shortcuts/ShortcutTile.kt']).toContain(
        'SDK_INT >= Build.VERSION_CODES.UPSIDE_DOWN_CAKE) { startActivityAndCollapse(face.pendingTap()) } else',
    );
    expect(code['shortcuts/ShortcutFace.kt']).toContain('fun pendingTap(): PendingIntent');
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
    expect(code['notifications/GateService.kt']).toMatch(
        /rememberTarget\(.*contentIntent\) Inbox\.post\(Events\.notif/,
    );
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
    expect(extras.sort()).toEqual(['CALL_TYPE', 'MEDIA_SESSION', 'TEMPLATE'].map(name => `Notification.EXTRA_${name}`));
    expect(everything).not.toMatch(/tickerText|contentView|publicVersion/);
});

test('of an accessibility event, only the package and the class are read', () => {
    expect(captures(code['overlay/FullCoverService.kt'], /\bevent\??\.(\w+)/g)).toEqual(['packageName', 'className']);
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
