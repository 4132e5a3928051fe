import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import { space } from '../constants/theme';

/** Most sites refuse to be framed, so a browser opens them in a tab of their own. */
const WebPage = ({ url, openLabel }: { url: string; openLabel: string }): ReactElement => (
  <Button
    icon="open-in-new"
    label={openLabel}
    style={styles.button}
    onPress={() => window.open(url, '_blank', 'noopener,noreferrer')}
  />
);

const styles = StyleSheet.create({ button: { margin: space.gutter } });

export default WebPage;
