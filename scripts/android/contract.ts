import ts from 'typescript';
import { COMMAND_IDS } from '../../src/engine/protection/commands';
import { captures, KOTLIN, missing, read, type Files } from './project';

const CONTRACT = [
    'src/engine/events.ts',
    'src/engine/ports.ts',
    'src/engine/inputs/touch.ts',
    'src/engine/notifications/ports.ts',
    'src/engine/protection/surface.ts',
    'src/engine/outputs/scene/paint.ts',
    'src/engine/outputs/scene/ports.ts',
    'src/engine/outputs/scene/types.ts',
];

/** The one-word strings in each of these files are exactly the field names and values of its types. */
const SPELLED_IN: Record<string, string[]> = {
    'notifications/AppDirectory.kt': ['AppFacts'],
    'notifications/NotificationFacts.kt': ['NotificationFacts'],
    'overlay/Controls.kt': [
        'Controls',
        'Frame',
        'ButtonIcon',
        'CommandButton',
        'Handle',
        'HandleMove',
        'Panel',
        'EdgeTab',
        'WayOut',
    ],
    'overlay/Scene.kt': ['Scene', 'Host', 'Fill', 'Paint', 'Pattern', 'Band', 'Surround', 'PanicFace'],
    'overlay/TileShaders.kt': ['Tile', 'Shape'],
    'overlay/TouchTracker.kt': ['Touch'],
    'shortcuts/AddRequests.kt': ['AddResult'],
    'system/Events.kt': ['PhoneEvent', 'PanicEvent', 'HandleEvent', 'NotificationEvent'],
    'system/FrontWindow.kt': ['FrontWindow'],
    'system/PhoneStatus.kt': ['PhoneStatus', 'Zone'],
    'system/SystemPages.kt': ['SystemPage'],
};

function wordsIn(node: ts.Node): string[] {
    if (ts.isStringLiteral(node)) {
        return [node.text];
    }
    const inside = node.getChildren().flatMap(wordsIn);
    return ts.isPropertySignature(node) ? [node.name.getText(), ...inside] : inside;
}

export function checkContract(main: Files): string[] {
    const source = ts.createSourceFile('contract.ts', CONTRACT.map(read).join('\n'), ts.ScriptTarget.Latest, true);
    const types = source.statements.filter(node => ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node));
    const spelled = (file: string) => captures(main[`${KOTLIN}/${file}`] ?? '', /"([a-z]\w*)"/g);
    const unknown = (file: string, known: Iterable<string>) =>
        missing(spelled(file), known).map(word => `${file} has "${word}", which the engine does not know`);

    return [
        ...Object.entries(SPELLED_IN).flatMap(([file, names]) => {
            const words = types.filter(type => names.includes(type.name.text)).flatMap(wordsIn);
            return [...missing(words, spelled(file)).map(word => `${file} lacks "${word}"`), ...unknown(file, words)];
        }),
        ...['shortcuts/ShortcutFace.kt', 'shortcuts/LockScreen.kt'].flatMap(file => unknown(file, COMMAND_IDS)),
    ];
}
