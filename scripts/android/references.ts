import path from 'node:path';
import { captures, missing, type Files } from './project';

const ending = (files: Files, extension: string) => Object.entries(files).filter(([name]) => name.endsWith(extension));
const pairs = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);

function resources(main: Files): string[] {
    return ending(main, '.xml').flatMap(([file, text]) => {
        const [folder] = captures(file, /^res\/([a-z]+)/g);
        return folder === 'values'
            ? pairs(text, /<(string|color|bool|style) name="([\w.]+)"/g)
            : [`${folder}/${path.basename(file, '.xml')}`, ...pairs(text, /@\+(id)\/(\w+)/g)];
    });
}

/** Each top-level declaration that another file may use, by its full name. */
function declarations(main: Files): string[] {
    const declaration = /^(?!private)(?:\w+ )*?(?:class|object|typealias|fun|val|var) (?:<.*?> )?(?:\w+\.)?(\w+)/gm;
    return ending(main, '.kt').flatMap(([, text]) => {
        const [owner] = captures(text, /^package (\S+)/gm);
        return captures(text, declaration).map(name => `${owner}.${name}`);
    });
}

const namedByXml = (text: string) => [
    ...pairs(text, /[">]@([a-z]+)\/([\w.]+)/g),
    ...captures(text, /android:name="(\.[\w.]+)"/g).map(name => `app.sidelong${name}`),
    ...captures(text, /android:targetClass="([\w.]+)"/g),
];

const namedByKotlin = (text: string) => [
    ...pairs(text, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ...captures(text, /^import (app\.sidelong\.(?!R$|specs\.)\S+)/gm),
];

export function checkReferences(main: Files): string[] {
    const existing = [...resources(main), ...declarations(main)];
    const dangling = (extension: string, named: (text: string) => string[]) =>
        ending(main, extension).flatMap(([file, text]) =>
            missing(named(text), existing).map(name => `${file} names ${name}, which does not exist`),
        );
    return [...dangling('.xml', namedByXml), ...dangling('.kt', namedByKotlin)];
}
