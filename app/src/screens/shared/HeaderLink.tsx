import type { ReactElement } from 'react';
import { Button, IconButton, useHasLargeText, type Action, type IconName } from '../../components';

/** A link in words beside a screen's title. With large text it gives way to the title, and is an icon. */
const HeaderLink = ({ icon, ...action }: Action & { icon: IconName }): ReactElement =>
  useHasLargeText() ? <IconButton icon={icon} {...action} /> : <Button variant="link" {...action} />;

export default HeaderLink;
