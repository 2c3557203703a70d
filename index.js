import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { startEngine } from './src/engine';
import { createPorts } from './src/platform';

// The tile, the widget and a boot start this bundle with no Activity, so the engine waits for none.
const engine = startEngine(createPorts());

AppRegistry.registerComponent(name, () => {
    // Required here so that those starts evaluate none of the interface.
    const { App } = require('./App');
    const LinearGradient = require('react-native-linear-gradient').default;

    return function Root() {
        return <App engine={engine} Gradient={LinearGradient} />;
    };
});
