import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { name } from './app.json';
import App from './src/App';
import { playbackService } from './src/device/audioPlayer';
import { startCrashReports } from './src/device/crashReports';
import { Home } from './src/navigation/Home';
import { answerReminders } from './src/reminders/answering';

startCrashReports();
answerReminders();
TrackPlayer.registerPlaybackService(() => playbackService);
AppRegistry.registerComponent(name, () => {
  // Today's code runs while the store opens. A start for a reminder's button alone never comes here.
  Home.preload();
  return App;
});
