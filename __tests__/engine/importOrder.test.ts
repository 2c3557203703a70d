import { join } from 'node:path';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: join(__dirname, '../..') });

/** What ESLint would have against this line's import, were it in that file. */
async function refusals(filePath, line) {
    const [{ messages }] = await eslint.lintText(`${line}\n`, { filePath });
    expect(messages.filter(({ ruleId }) => ruleId === null)).toEqual([]);
    return messages
        .filter(({ ruleId, severity }) => ruleId.endsWith('no-restricted-imports') && severity === 2)
        .map(({ message }) => message);
}

describe.each([
    ['src/storage/new.ts', '../engine/state'],
    ['src/storage/new.ts', '../engine'],
    ['src/constants/new.ts', '../engine/protection/commands'],
    ['src/engine/new.ts', '../hooks/useEngine'],
    ['src/components/New.tsx', '../screens/home/GuardCard'],
    ['src/screens/home/New.tsx', '../../navigation/routes'],
    ['src/engine/inputs/new.ts', '../protection/resolve'],
    ['src/engine/protection/new.ts', '../outputs/outcome'],
    ['src/engine/lock/new.ts', '../notifications/select'],
    ['src/engine/protection/new.ts', '../state'],
    ['src/engine/protection/new.ts', '..'],
    ['src/engine/outputs/scene/new.ts', '../../context'],
])('%s, from %s', (file, source) => {
    test('may not import a value', async () => {
        expect(await refusals(file, `import { value } from '${source}';`)).toContainEqual(
            expect.stringContaining('two folders import each other'),
        );
    });

    test('may import a type', async () => {
        expect(await refusals(file, `import type { Type } from '${source}';`)).toEqual([]);
    });
});

test.each([
    ['src/engine/outputs/new.ts', '../protection/resolve'],
    ['src/engine/protection/new.ts', '../../storage/documents'],
    ['src/screens/home/New.tsx', '../../components/Card'],
])('%s may import a value from %s', async (file, source) => {
    expect(await refusals(file, `import { value } from '${source}';`)).toEqual([]);
});

test.each([
    ['src/engine/inputs/new.ts', 'react-native', 'no React'],
    ['src/engine/outputs/new.ts', '../../platform/overlay', 'Only index.js'],
    ['src/screens/home/New.tsx', '../../../dev/phone', 'Stand-ins are handed in'],
])('%s may not import %s', async (file, source, reason) => {
    expect(await refusals(file, `import { value } from '${source}';`)).toEqual([expect.stringContaining(reason)]);
});
