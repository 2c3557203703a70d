import NativePhone from './specs/NativePhone';

export function report(error: unknown): void {
    NativePhone.log((error instanceof Error && error.stack) || String(error));
}

/** For each way in from native code: in a release build an uncaught error ends the process, and the overlay with it. */
export async function contained(work: () => unknown): Promise<void> {
    try {
        await work();
    } catch (error) {
        report(error);
    }
}
