import { View } from 'react-native';

export const WebView = (props) => <View testID="web-view" {...props} />;
