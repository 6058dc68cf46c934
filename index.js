import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createServices } from './src/services';

const services = createServices();
const Amberline = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Amberline);
