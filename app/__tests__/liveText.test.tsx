import { render, screen } from '@testing-library/react-native';
import Text from '../src/components/Text';

test('a live text is a live region for TalkBack', () => {
  render(<Text aria-live="polite">January 2027</Text>);
  expect(screen.getByText('January 2027')).toHaveProp('accessibilityLiveRegion', 'polite');
});
