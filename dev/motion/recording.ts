import Papa from 'papaparse';
import type { SensorSample } from '../../src/engine/motion/sample';
import { checkPlausible, oldestFirst } from './plausible';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may be, below a title or a `sep=` line. */
const HEADER_WITHIN = 50;

const STANDARD_G = 9.80665;
const IN_MS = new Map(Object.entries({ '': 1, ms: 1, s: 1000, us: 1e-3, µs: 1e-3, ns: 1e-6 }));
const IN_G = new Map(Object.entries({ '': 1, g: 1, 'm/s²': 1 / STANDARD_G, 'm/s^2': 1 / STANDARD_G }));
/** The units that each column's heading may name, and what each is multiplied by. */
const UNITS = { t: IN_MS, x: IN_G, y: IN_G, z: IN_G };
type Column = keyof typeof UNITS;

/** Such as `T`, `t (ms)`, `x [g]` or `t_ms`. */
const HEADING = /^([txyz])(?:\s*[([]\s*(.*?)\s*[)\]]|_(ms|s|g))?$/;
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** How loggers write a sensor fault. The detectors must see it, as they would on a phone. */
const NOT_FINITE = /^[+-]?(nan|inf|infinity)$/i;

const headingOf = (cell: string) => HEADING.exec(cell.trim().toLowerCase());

const isHeader = (cells: string[]) =>
    Object.keys(UNITS).every(column => cells.some(cell => headingOf(cell)?.[1] === column));

/** The rows that hold anything, from the header on. The delimiter is whichever one makes a header. */
function tableOf(text: string) {
    const delimiter = DELIMITERS.find(each =>
        Papa.parse<string[]>(text, { delimiter: each, preview: HEADER_WITHIN }).data.some(isHeader),
    );
    if (!delimiter) {
        const start = text.trim() ? `the file begins ${JSON.stringify(text.trim().slice(0, 24))}` : 'the file is empty';
        throw new Error(`no row names the columns t, x, y and z in UTF-8 text: ${start}`);
    }
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    if (errors[0]) {
        throw new Error(`line ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
    }
    const [header, ...rows] = data
        .map((cells, index) => ({ cells: cells.map(cell => cell.trim()), line: index + 1 }))
        .slice(data.findIndex(isHeader))
        .filter(({ cells }) => cells.some(Boolean));
    return { header: header!, rows };
}

type Row = ReturnType<typeof tableOf>['header'];

/** A file may have decimal points or decimal commas. With both, one of them groups thousands. */
function createNumberReader() {
    let fileMark: string | undefined;
    return (cell: string, where: string) => {
        const found = () => `${where} is ${cell ? JSON.stringify(cell.slice(0, 20)) : 'missing'}`;
        const text = cell.replace('−', '-');
        if (!DECIMAL.test(text) && !NOT_FINITE.test(text)) {
            throw new Error(`${found()}, expected a number such as -0.25`);
        }
        const mark = /[.,]/.exec(text)?.[0];
        fileMark ??= mark;
        if (mark && mark !== fileMark) {
            throw new Error(
                `${found()}, but earlier decimals follow "${fileMark}": write numbers without grouping thousands`,
            );
        }
        return Number(text.replace(',', '.'));
    };
}

function findColumn({ cells, line }: Row, column: Column) {
    const [heading = '', ...others] = cells.filter(cell => headingOf(cell)?.[1] === column);
    if (others.length > 0) {
        throw new Error(`line ${line}: ${others.length + 1} columns are named ${column}`);
    }
    const [, , bracketed, suffix] = headingOf(heading) ?? [];
    const scale = UNITS[column].get(bracketed ?? suffix ?? '');
    if (!scale) {
        const known = [...UNITS[column].keys()].filter(Boolean).join(', ');
        throw new Error(`line ${line}: the unit of ${JSON.stringify(heading)} is not one of ${known}`);
    }
    return { index: cells.indexOf(heading), scale };
}

/** Reads a CSV recording with the columns t, x, y and z. Throws an error that names the cause and its line. */
export function parseRecording(text: string): SensorSample[] {
    const { header, rows } = tableOf(text.replace(/\r\n?/g, '\n'));
    const readNumber = createNumberReader();
    const readerOf = (column: Column) => {
        const { index, scale } = findColumn(header, column);
        return ({ cells, line }: Row) => scale * readNumber(cells[index] ?? '', `line ${line}: ${column}`);
    };
    const [t, x, y, z] = [readerOf('t'), readerOf('x'), readerOf('y'), readerOf('z')];
    if (rows.length === 0) {
        throw new Error(`line ${header.line}: no samples follow the header`);
    }
    const samples = oldestFirst(
        rows.map(row => {
            if (row.cells.slice(header.cells.length).some(Boolean)) {
                const count = `${row.cells.length} values under a header of ${header.cells.length}`;
                throw new Error(`line ${row.line}: ${count}. Decimal commas need semicolons or tabs between values`);
            }
            // To the microsecond, since 1.005 s times 1000 is not quite 1005.
            return { t: Number(t(row).toFixed(3)), x: x(row), y: y(row), z: z(row) };
        }),
    );
    checkPlausible(samples);
    return samples;
}
