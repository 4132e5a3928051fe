import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { name } from './app.json';
import App from './src/App';
import { playbackService } from './src/device/audioPlayer';
import { startCrashReports } from './src/device/crashReports';
import { answerReminders } from './src/reminders/answering';

startCrashReports();
answerReminders();
TrackPlayer.registerPlaybackService(() => playbackService);
AppRegistry.registerComponent(name, () => App);
