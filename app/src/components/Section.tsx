import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface SectionProps {
  title: string;
  icon?: IconName;
  /** A count or a button at the end of the heading. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A heading and, if given, the group that it names. */
const Section = ({ title, icon, trailing, children }: SectionProps): ReactElement => (
  <View {...(children ? { role: 'group', 'aria-label': title } : {})} style={styles.section}>
    <View style={styles.heading}>
      <View style={styles.name}>
        {icon && <Icon name={icon} size={22} color={colors.secondary} />}
        <Text variant="heading" heading={2} style={styles.title}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});

export default Section;
