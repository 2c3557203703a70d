import { type Protection, resolve } from '../engine/protection/resolve';
import { useEngineState } from './useEngine';

/** Renders again when this part of the Protection differs by value. */
export const useProtection = <Selection>(select: (protection: Protection) => Selection) =>
    useEngineState(state => select(resolve(state)));
