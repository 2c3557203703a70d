import { act, fireEvent, render, screen } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createPhone } from '../../dev/phone';
import { startEngine } from '../../src/engine';
import { checked } from '../../src/storage/documents';
import { encode } from '../../src/storage/format';

const METRICS = { frame: { x: 0, y: 0, width: 360, height: 780 }, insets: { top: 28, bottom: 24, left: 0, right: 0 } };

const SafeArea = ({ children }) => <SafeAreaProvider initialMetrics={METRICS}>{children}</SafeAreaProvider>;

/** The real App on React Native's own components, over the real engine on a simulated phone. */
export async function openApp({ settings = {}, Gradient = LinearGradient, ...options } = {}) {
    const documents = Object.entries({ ...settings, app: { onboardingDone: true, ...settings.app } });
    const phone = createPhone(startEngine, {
        granted: ['overlay', 'post', 'listener'],
        stored: Object.fromEntries(documents.map(([name, fields]) => [name, encode(checked(name, fields))])),
        ...options,
    });
    /** Does something, then lets the phone and React catch up. */
    async function after(action) {
        await act(async () => action());
        await act(phone.settle);
    }
    const press = (role, name) => after(() => fireEvent.press(screen.getByRole(role, { name })));

    phone.openApp();
    await phone.settle();
    render(<App engine={phone.app} Gradient={Gradient} SafeArea={SafeArea} />);
    await act(phone.settle);
    return { phone, after, press, settings: () => phone.app.store.getState().settings };
}
