import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Sheet from '../src/components/Sheet';
import '../src/locales';
import { settle } from './support';

const TURNED = { frame: { x: 0, y: 0, width: 844, height: 390 }, insets: { top: 0, bottom: 21, left: 47, right: 47 } };

test('a sheet does not turn an iPhone upright', async () => {
  render(
    <SafeAreaProvider initialMetrics={TURNED}>
      <Sheet visible title="Sample" onClose={() => {}} />
    </SafeAreaProvider>,
  );
  await settle();
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
