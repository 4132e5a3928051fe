import './withoutEval';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../src/App';
import { rootOptions, startCrashReports } from '../src/device/crashReports.web';
import { Home } from '../src/navigation/Home';
import { answerReminders } from '../src/reminders/answering';

startCrashReports();
answerReminders();

// Off by default in a browser, where the Tab key would then reach the controls of hidden tabs.
enableScreens();

const root = document.getElementById('root');
if (root) createRoot(root, rootOptions).render(createElement(App));

// Browsers offer service workers on HTTPS and localhost only. Without one, the app needs the server to open.
if ('serviceWorker' in navigator) {
  // With a worker the files are on the device, so Today's code loads while the store opens.
  if (navigator.serviceWorker.controller) void Home.preload();
  // A new worker asks each tab which build it runs.
  navigator.serviceWorker.addEventListener('message', ({ ports }) =>
    ports[0]?.postMessage(new URL(import.meta.url).pathname),
  );
  const register = (): unknown =>
    navigator.serviceWorker
      .register('/service-worker.js')
      .catch((error: unknown) => console.warn('The app will not open offline.', error));
  register();
  // A first install that lost the connection is not tried again by the browser.
  window.addEventListener('online', register);
}
