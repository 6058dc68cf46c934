// The preview's entry point: the app, with a stand-in for everything that a browser lacks.
import { AppRegistry } from 'react-native';
import App from '../../App';
import { keepFocusOnEnter } from './keepFocusOnEnter';
import { createBrowserServices } from './services';

const { services, controls } = createBrowserServices();

keepFocusOnEnter();

// For the panel around this page, and for browser tests.
window.controls = controls;

AppRegistry.registerComponent('Amberline', () => App);
AppRegistry.runApplication('Amberline', {
  rootTag: document.getElementById('app'),
  initialProps: { services },
});
