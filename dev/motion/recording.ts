import Papa from 'papaparse';
import type { SensorSample } from '../../src/engine/motion/sample';

const COLUMNS = ['t', 'x', 'y', 'z'] as const;

/** Reads a CSV recording with the columns t, x, y and z. Throws an error that names the line and the cause. */
export function parseRecording(text: string): SensorSample[] {
    const [header, ...rows] = Papa.parse<string[]>(text, { delimiter: ',' })
        .data.map((cells, index) => ({ cells: cells.map(cell => cell.trim()), line: index + 1 }))
        .filter(({ cells }) => cells.some(Boolean));
    const names = header?.cells.map(name => name.toLowerCase()) ?? [];
    if (!COLUMNS.every(column => names.includes(column))) {
        throw new Error(`line ${header?.line ?? 1}: expected the header "t,x,y,z"`);
    }
    return rows.map(({ cells, line }) => {
        const read = (column: string) => {
            const cell = cells[names.indexOf(column)] ?? '';
            if (cell === '' || Number.isNaN(Number(cell))) {
                throw new Error(`line ${line}: ${column} is "${cell}", which is not a number`);
            }
            return Number(cell);
        };
        return { x: read('x'), y: read('y'), z: read('z'), t: read('t') };
    });
}
