import { existsSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import appJson from '../../app.json';
import { dependencies } from '../../package.json';
import { captures, KOTLIN, MAIN, missing, read, readTree } from '../../scripts/android/project';
import { COMMANDS } from '../../src/engine/protection/commands';

const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _leaf, isAttribute) => !isAttribute,
});
const rootOf = xml => Object.values(parser.parse(xml))[0][0];

const main = readTree(MAIN);
const manifest = rootOf(main['AndroidManifest.xml']);
const release = rootOf(read('android/app/src/release/AndroidManifest.xml'));
const [application] = manifest.application;
const components = [...application.activity, ...application.service, ...application.receiver];
const component = name => components.find(entry => entry.name.endsWith(name));
const permissions = (from, node?) =>
    from['uses-permission'].filter(entry => entry.node === node).map(entry => entry.name.split('.').pop());

test('every XML file is well formed', () => {
    const broken = Object.keys(main).filter(
        file => file.endsWith('.xml') && XMLValidator.validate(main[file]) !== true,
    );
    expect(broken).toEqual([]);
});

test('the app asks for these permissions and no others, so not for the phone or for all packages', () => {
    expect(permissions(manifest).sort()).toEqual([
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_SPECIAL_USE',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
    ]);
});

test("a release has no INTERNET permission, nor Notifee's unused ones", () => {
    expect(permissions(release, 'remove')).toEqual(['INTERNET']);
    expect(permissions(manifest, 'remove')).toEqual(['SCHEDULE_EXACT_ALARM', 'ACCESS_NOTIFICATION_POLICY']);
});

test("the privacy page explains each permission of the app's and of its libraries' source manifests", () => {
    const fromLibraries = Object.keys(dependencies)
        .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter(existsSync)
        .flatMap(file => captures(read(file), /android\.permission\.(\w+)/g));
    expect(fromLibraries).toContain('USE_BIOMETRIC');
    const page = read('docs/privacy.md');
    expect([...permissions(manifest), ...fromLibraries].filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});

test('only the launcher is open to other apps; the other exported parts can be bound only by the system', () => {
    const exported = components.filter(entry => entry.node !== 'remove' && entry.exported !== 'false');
    expect(exported.map(({ name, permission }) => [name, permission])).toEqual([
        ['.MainActivity', undefined],
        ['.overlay.FullCoverService', 'android.permission.BIND_ACCESSIBILITY_SERVICE'],
        ['.shortcuts.ShortcutTile', 'android.permission.BIND_QUICK_SETTINGS_TILE'],
    ]);
    expect(component('NotificationReceiverActivity').replace).toBe('android:exported');
    expect(component('GateService').permission).toBe('android.permission.BIND_NOTIFICATION_LISTENER_SERVICE');
});

test.each(['cloud-backup', 'device-transfer'])('nothing leaves the phone by %s', route => {
    expect(application).toMatchObject({ allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' });
    const [rules] = rootOf(main['res/xml/data_extraction_rules.xml'])[route];
    expect(rules.include).toBeUndefined();
    expect(rules.exclude).toEqual(
        expect.arrayContaining(
            ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
        ),
    );
});

test("Notifee's service is special use, with its reason, so Android sets it no time limit", () => {
    expect(component('core.ForegroundService')).toMatchObject({
        foregroundServiceType: 'specialUse',
        replace: 'android:foregroundServiceType',
        property: [{ name: 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE', value: expect.stringContaining('overlay') }],
    });
});

test('the sticky service is special use too, and everything shares the one process', () => {
    expect(component('StickyService')).toMatchObject({
        foregroundServiceType: 'specialUse',
        property: [{ name: 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' }],
    });
    expect(components.filter(entry => 'process' in entry || 'stopWithTask' in entry)).toEqual([]);
});

test('every Activity, service and receiver class is declared', () => {
    const kinds = /^class (\w+) : \w*(?:Activity|Service|Receiver|WidgetProvider)\(/gm;
    const classes = Object.values(main).flatMap(text => captures(text, kinds));
    expect(classes).toContain('StickyService');
    expect(classes.filter(name => !component(`.${name}`))).toEqual([]);
});

test("launcher shortcuts send ordinary commands, under the commands' own labels, through a private Activity", () => {
    expect(component('.MainActivity')['meta-data']).toEqual([
        { name: 'android.app.shortcuts', resource: '@xml/shortcuts' },
    ]);
    const { shortcut: shortcuts } = rootOf(main['res/xml/shortcuts.xml']);
    expect(shortcuts.map(({ intent }) => intent[0].action)).toEqual(['on', 'readingWindow', 'pause']);
    for (const { intent, shortcutShortLabel, icon } of shortcuts) {
        const [{ action, targetPackage, targetClass }] = intent;
        const label = shortcutShortLabel.replace('@string/', '');
        expect(main['res/values/strings.xml']).toContain(`"${label}">${COMMANDS[action].label}<`);
        expect(main[`res/${icon.slice(1)}.xml`]).toContain('<adaptive-icon');
        expect(read('android/app/build.gradle')).toContain(`applicationId = "${targetPackage}"`);
        expect(component(targetClass.replace(targetPackage, ''))).toMatchObject({
            exported: 'false',
            taskAffinity: '',
        });
    }
});

test('Full cover cannot read the screen, claims to be no accessibility tool and asks for nothing more', () => {
    expect(rootOf(main['res/xml/full_cover_service.xml'])).toEqual({
        canRetrieveWindowContent: 'false',
        isAccessibilityTool: 'false',
        accessibilityFeedbackType: 'feedbackVisual',
        description: expect.any(String),
        summary: expect.any(String),
    });
});

test('a boot and an update both wake the engine', () => {
    expect(component('WakeReceiver')['intent-filter'][0].action.map(action => action.name)).toEqual([
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
    ]);
});

test('predictive Back is left at its default, the only setting at which React Native hears Back on every version', () => {
    expect([application, ...application.activity].filter(entry => 'enableOnBackInvokedCallback' in entry)).toEqual([]);
});

test('the widget has previews, never polls, and has a dark value for each of its colours', () => {
    expect(rootOf(main['res/xml/widget.xml'])).toMatchObject({
        previewImage: '@drawable/widget_preview',
        previewLayout: '@layout/widget',
        updatePeriodMillis: '0',
    });
    const used = Object.keys(main)
        .filter(file => file.includes('/widget'))
        .flatMap(file => captures(main[file], /@color\/(\w+)/g));
    expect(used).toContain('surface');
    expect(missing(used, captures(main['res/values-night/colors.xml'], /name="(\w+)"/g))).toEqual([]);
});

test('the names that JavaScript and Android each spell out agree', () => {
    const notification = read('src/platform/serviceNotification.ts');
    const [channel] = captures(notification, /channelId: '(\w+)'/g);
    const [icon] = captures(notification, /smallIcon: '(\w+)'/g);
    expect(main[`${KOTLIN}/notifications/Channels.kt`]).toContain(`GUARD = "${channel}"`);
    const [id] = captures(notification, /SERVICE_ID = '(\w+)'/g);
    expect(main[`${KOTLIN}/service/StickyService.kt`]).toContain(`NOTIFICATION_ID = "${id}".hashCode()`);
    expect(main[`${KOTLIN}/service/RunningServices.kt`]).toContain(`"${component('.ForegroundService').name}"`);
    expect(Object.keys(main)).toContain(`res/drawable/${icon}.xml`);
    expect(main[`${KOTLIN}/MainActivity.kt`]).toContain(`getMainComponentName(): String = "${appJson.name}"`);
    expect(main['res/values/strings.xml']).toContain(`"app_name">${appJson.displayName}<`);
});

test('react-native-sensors is patched to build under Gradle 9 and to send every sample', () => {
    const library = readTree('node_modules/react-native-sensors/android/src');
    expect(read('node_modules/react-native-sensors/android/build.gradle')).not.toMatch(/jcenter|buildscript/);
    expect(library['main/java/com/sensors/RNSensor.java']).not.toContain('lastReading');
});

test("Notifee's patch keeps the service when its task ends, and resets it at a stop", () => {
    const patch = read('patches/@notifee+react-native+9.1.8.patch');
    expect(patch).toMatch(/^\+.*startHeadlessTask\(FOREGROUND_NOTIFICATION_TASK_KEY, eventMap, 0, null\)/m);
    expect(patch).toMatch(/void stopForegroundService\(.*\n\+.*completeForegroundService\(\)/);
});
