import type { ReactElement } from 'react';
import Button, { type Action } from './Button';
import type { IconName } from './Icon';
import IconButton from './IconButton';
import { useHasLargeText } from './useHasLargeText';

/** A link in words beside a screen's title. With large text it gives way to the title, and is an icon. */
const HeaderLink = ({ icon, ...action }: Action & { icon: IconName }): ReactElement =>
  useHasLargeText() ? <IconButton icon={icon} {...action} /> : <Button variant="link" {...action} />;

export default HeaderLink;
