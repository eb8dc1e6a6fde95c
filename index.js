import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createAppConfig } from './src/config';
import { createNativeServices } from './src/services/native';

const services = createNativeServices();
// Babel inlines the variable. Gradle and Xcode refuse to make a release build without it.
const config = createAppConfig(`https://${process.env.EXPO_PUBLIC_SERVER_HOST}`);

AppRegistry.registerComponent(appName, () => () => <App services={services} config={config} />);
