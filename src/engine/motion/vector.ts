/** An acceleration in g, in device axes. */
export interface Vector {
    readonly x: number;
    readonly y: number;
    readonly z: number;
}

export const ZERO: Vector = { x: 0, y: 0, z: 0 };

export function dot(a: Vector, b: Vector): number {
    return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function magnitude(vector: Vector): number {
    return Math.sqrt(dot(vector, vector));
}

/** `a` plus `b` times `factor`. */
export function add(a: Vector, b: Vector, factor = 1): Vector {
    return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

export function mean(vectors: readonly Vector[]): Vector {
    const sum = { x: 0, y: 0, z: 0 };
    for (const { x, y, z } of vectors) {
        sum.x += x;
        sum.y += y;
        sum.z += z;
    }
    return add(ZERO, sum, 1 / vectors.length);
}

export const DEGREES = 180 / Math.PI;

/** The same direction, with a length of 1. A phone in free fall has none, and stays at zero. */
export function unit(vector: Vector): Vector {
    return add(ZERO, vector, 1 / (magnitude(vector) || 1));
}

export function degreesBetween(a: Vector, b: Vector): number {
    return Math.acos(Math.max(-1, Math.min(1, dot(unit(a), unit(b))))) * DEGREES;
}
