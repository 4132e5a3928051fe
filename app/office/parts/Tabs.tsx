import type { ReactElement } from 'react';

interface Props {
  label: string;
  base: string;
  tabs: Record<string, string>;
  current: string;
}

export default function Tabs({ label, base, tabs, current }: Props): ReactElement {
  return (
    <nav aria-label={label} className="grow">
      {Object.entries(tabs).map(([name, text]) => (
        <a key={name} href={`${base}/${name}`} aria-current={name === current ? 'page' : undefined}>
          {text}
        </a>
      ))}
    </nav>
  );
}
