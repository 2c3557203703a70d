import Papa from 'papaparse';
import type { SensorSample } from '../../src/engine/motion/sample';
import { magnitude } from '../../src/engine/motion/vector';

const COLUMNS = ['t', 'x', 'y', 'z'];
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** How loggers write a sensor fault. The detectors must see it, as they would on a phone. */
const NOT_FINITE = /^[+-]?(nan|inf|infinity)$/i;

function median(values: number[]): number {
    const finite = values.filter(Number.isFinite).sort((a, b) => a - b);
    return finite[Math.floor(finite.length / 2)] ?? NaN;
}

/** Other units parse just as well, and would replay as a recording in which nothing happens. */
function checkUnits(samples: SensorSample[]) {
    const interval = median(
        samples
            .slice(1)
            .map((sample, index) => sample.t - samples[index]!.t)
            .filter(Boolean),
    );
    if (Math.abs(interval) < 1 || interval >= 5000) {
        throw new Error(`t advances by about ${Number(interval.toPrecision(2))} a row: it must be in milliseconds`);
    }
    const force = median(samples.map(magnitude));
    if (force > 8) {
        throw new Error(`the usual magnitude is ${force.toFixed(1)}: x, y and z must be in g, not m/s²`);
    }
}

/** Reads a CSV recording with the columns t, x, y and z. Throws an error that names the cause and its line. */
export function parseRecording(text: string): SensorSample[] {
    const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter: ',' });
    if (errors[0]) {
        throw new Error(`line ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
    }
    const [header, ...rows] = data
        .map((cells, index) => ({ cells: cells.map(cell => cell.trim()), line: index + 1 }))
        .filter(({ cells }) => cells.some(Boolean));
    const names = header?.cells.map(name => name.toLowerCase()) ?? [];
    if (!header || COLUMNS.some(column => names.filter(name => name === column).length !== 1)) {
        throw new Error(`line ${header?.line ?? 1}: expected the header "t,x,y,z", separated by commas`);
    }
    if (rows.length === 0) {
        throw new Error(`line ${header.line}: no samples follow the header`);
    }
    const samples = rows.map(({ cells, line }) => {
        if (cells.slice(names.length).some(Boolean)) {
            throw new Error(`line ${line}: ${cells.length} values under a header of ${names.length}`);
        }
        const read = (column: string) => {
            const cell = cells[names.indexOf(column)] ?? '';
            if (!DECIMAL.test(cell) && !NOT_FINITE.test(cell)) {
                const found = cell ? JSON.stringify(cell.slice(0, 20)) : 'missing';
                throw new Error(`line ${line}: ${column} is ${found}, expected a number such as -0.25`);
            }
            return Number(cell);
        };
        return { t: read('t'), x: read('x'), y: read('y'), z: read('z') };
    });
    checkUnits(samples);
    return samples;
}
