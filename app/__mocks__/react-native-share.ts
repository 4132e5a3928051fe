import type RealShare from 'react-native-share';

const open: typeof RealShare.open = jest.fn(async () => ({ success: true, message: 'com.example.mail' }));

export default { open };
