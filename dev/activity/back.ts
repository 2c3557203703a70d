type Handler = () => boolean | null | undefined;

/** Android's Back button, which react-native-web lacks. */
export function createBack() {
    let handlers: Handler[] = [];
    return {
        addEventListener(_: 'hardwareBackPress', handler: Handler) {
            handlers = [handler, ...handlers];
            return {
                remove() {
                    handlers = handlers.filter(other => other !== handler);
                },
            };
        },
        press: () => handlers.some(handler => handler()),
    };
}
