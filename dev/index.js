// The entry point of a debug build: the device's real services, against the dev server.
import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { createServices } from '../src/services';

const services = createServices();
const Amberline = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Amberline);
