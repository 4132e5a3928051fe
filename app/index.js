import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { listenInBackground } from './src/device/notifications';

listenInBackground();
AppRegistry.registerComponent(name, () => App);
