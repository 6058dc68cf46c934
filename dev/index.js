// The entry point of a debug build: the device's real services, and test notifications in the dev menu.
import { AppRegistry, DevSettings } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { createServices } from '../src/services';
import { createFakePush } from './standIns/push';

const real = createServices();
const services = { ...real, push: createFakePush(real.push) };
DevSettings.addMenuItem(
  'Send a test notification',
  services.push.emitTestMessage,
);

const Amberline = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Amberline);
