/** Phone entry point: builds the real services and hands them to App. */
import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/services/phone';

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
