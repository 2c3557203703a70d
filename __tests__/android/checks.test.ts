import { checkBundle } from '../../scripts/android/bundle';
import { checkModules, generateSpecs } from '../../scripts/android/codegen';
import { checkContract } from '../../scripts/android/contract';
import { MAIN, readTree } from '../../scripts/android/project';
import { checkReferences } from '../../scripts/android/references';

const main = readTree(MAIN);
const specs = readTree(generateSpecs());
const problems = files => [...checkReferences(files), ...checkContract(files), ...checkModules(files, specs)];

test('the Android sources pass', () => {
    expect(problems(main)).toEqual([]);
});

test.each([
    ['AndroidManifest.xml', '.system.WakeReceiver', '.WakeReceiver', 'app.sidelong.WakeReceiver'],
    ['layout/widget.xml', '@color/text"', '@color/ink"', 'color/ink'],
    ['PanicView.kt', 'R.id.crash_card', 'R.id.card', 'id/card'],
    ['Overlay.kt', 'system.atLatest', 'overlay.atLatest', 'app.sidelong.overlay.atLatest'],
    ['PhoneStatus.kt', '"keyguard"', '"locked"', 'lacks "keyguard"'],
    ['Events.kt', '"panicTouch"', '"touch"', 'lacks "panicTouch"'],
    ['ShortcutFace.kt', '"shortcutOn"', '"toggle"', 'has "toggle"'],
    ['xml/shortcuts.xml', 'shortcuts.Launcher', 'Launcher', 'app.sidelong.LauncherShortcutActivity'],
    ['ShortcutsModule.kt', 'command: String,', '', 'lacks publish('],
    ['ClockModule.kt', 'cancel(id: Double)', 'cancel(id: Int)', 'lacks cancel(id: Double)'],
    ['ClockModule.kt', 'emitOnDue', 'emitDue', 'lacks emitOnDue'],
    ['SidelongPackage.kt', '::ClockModule', '::PhoneModule', 'the package lacks NativeClockSpec'],
])('in %s, changing %s to %s is caught', (name, from, to, message) => {
    const file = Object.keys(main).find(path => `/${path}`.endsWith(`/${name}`));
    const faulty = { ...main, [file]: main[file].replace(from, to) };
    expect(problems(faulty)).toContainEqual(expect.stringContaining(message));
});

test('a bundle fails for a stand-in or for its size', () => {
    expect(checkBundle({ mebibytes: 4.4, sources: ['index.js', 'src/engine/index.ts'] })).toEqual([]);
    expect(checkBundle({ mebibytes: 4.41, sources: ['dev/phone/pins.ts'] })).toEqual([
        'dev/phone/pins.ts must not ship',
        'the bytecode is over 4.4 MiB',
    ]);
});
