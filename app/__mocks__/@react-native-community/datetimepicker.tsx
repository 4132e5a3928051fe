import type { AndroidNativeProps, IOSNativeProps } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Keeps its props, so a test picks with `fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, date)`. */
export default function DateTimePicker(props: IOSNativeProps | AndroidNativeProps): ReactElement {
  return <View testID="system-picker" {...(props as ViewProps)} />;
}
