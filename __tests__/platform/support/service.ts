import { newPorts, pass } from '.';

export const notice = (title = 'On', actions = []) => ({ title, body: 'Dim', actions });

export function newService() {
    const made = newPorts();
    const handle = jest.fn(async () => {});
    made.ports.service.onAction(handle);
    return { ...made, service: made.ports.service, handle };
}

/** Lets every delay run out, and returns how the call ended. */
export async function outcome(call) {
    const ended = call.then(
        () => 'done',
        error => error.message,
    );
    await pass(20_000);
    return ended;
}
