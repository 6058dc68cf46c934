import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createServices } from './src/services';
import { reportUncaughtErrors } from './src/services/uncaughtErrors';

const services = createServices();
if (!services.apiUrl?.startsWith('https://')) {
  throw new Error('API_URL in .env.production must be an https:// address.');
}

reportUncaughtErrors(services.reportError);

const Amberline = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Amberline);
