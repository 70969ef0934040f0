import './src/adapters/polyfills';

import { AppRegistry } from 'react-native';

import { metaAppId, name as appName } from './app.json';
import { createNativeDependencies } from './src/adapters/createNativeDependencies';
import { nativeViews } from './src/adapters/nativeViews';
import { App } from './src/app/App';

const dependencies = createNativeDependencies(metaAppId);

function PhoneApp() {
  return <App dependencies={dependencies} views={nativeViews} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
