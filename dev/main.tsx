import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { startEngine } from '../src/engine';
import { createBack } from './activity/back';
import { createStatusBar, SafeArea } from './activity/bars';
import type { InstalledApp } from './activity/contract';
import { scaleText } from './activity/fontScale';
import { Gradient } from './activity/Gradient';

// On by default on Android. Without it a browser keeps painting the tabs behind the front one.
enableScreens();

/** The counterpart of index.js. It runs in a frame of its own, so that the app's dialogs and sizes stay in the phone. */
const sidelong: InstalledApp = {
    startProcess: startEngine,
    openActivity(engine, { fontScale, onBarStyle }) {
        const back = createBack();
        const stopScaling = scaleText(fontScale);
        const root = createRoot(document.getElementById('root')!);
        root.render(
            <App
                engine={engine}
                Gradient={Gradient}
                SafeArea={SafeArea}
                StatusBar={createStatusBar(onBarStyle)}
                back={back}
            />,
        );
        return {
            pressBack: back.press,
            close() {
                root.unmount();
                stopScaling();
            },
        };
    },
};

window.sidelong = sidelong;
