import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { captures, emptyFolder, KOTLIN, missing, runNode, type Files } from './project';

const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double', void: 'Unit' };
const kotlinType = (java: string) => KOTLIN_TYPES[java] ?? java;

/** Runs the two steps that Gradle runs, and returns the root of the generated Java. */
export function generateSpecs(): string {
    const outputDir = emptyFolder('codegen');
    const schemaPath = path.join(outputDir, 'schema.json');
    const combine = '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
    runNode(combine, [schemaPath, codegenConfig.jsSrcsDir], { platform: 'android' });
    runNode('react-native/scripts/generate-specs-cli.js', [], {
        platform: 'android',
        schemaPath,
        outputDir,
        libraryName: codegenConfig.name,
        javaPackageName: codegenConfig.android.javaPackageName,
    });
    return path.join(outputDir, 'java');
}

function abstractMethods(java: string): string[] {
    return [...java.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(([, result = '', name, parameters = '']) => {
        const list = parameters.replace(/(\w+) (\w+)/g, (_, type, parameter) => `${parameter}: ${kotlinType(type)}`);
        return `${name}(${list}): ${kotlinType(result)}`;
    });
}

const onOneLine = (head: string) => head.replace(/\s+/g, ' ').replace('( ', '(').replace(', )', ')');

function overrides(kotlin: string): string[] {
    return [...kotlin.matchAll(/override fun (?!invalidate)(\w+\([^)]*\))(?:: (\w+))?/g)].map(
        ([, head = '', result = 'Unit']) => `${onOneLine(head)}: ${result}`,
    );
}

export function checkModules(main: Files, specs: Files): string[] {
    return Object.values(specs).flatMap(java => {
        const [name] = captures(java, /class Native(\w+)Spec/g);
        const kotlin = main[`${KOTLIN}/modules/${name}Module.kt`] ?? '';
        const wanted = [`Native${name}Spec`, ...abstractMethods(java), ...captures(java, /void (emit\w+)/g)];
        const written = [
            ...captures(kotlin, /: (\w+Spec)\(/g),
            ...overrides(kotlin),
            ...captures(kotlin, /(emit\w+)\(/g),
        ];
        const entry = `Native${name}Spec.NAME to ::${name}Module`;
        return [
            ...missing(wanted, written).map(member => `${name}Module lacks ${member}`),
            ...missing(written, wanted).map(member => `${name}Module has ${member}, which its spec lacks`),
            ...(main[`${KOTLIN}/modules/SidelongPackage.kt`]?.includes(entry) ? [] : [`the package lacks ${entry}`]),
        ];
    });
}
