import '../web/withoutEval';
import { createRoot } from 'react-dom/client';
import { colors, radii, space, tones, typeScale } from '../src/constants/theme';
import Office from './Office';

const declare = <Value,>(prefix: string, values: Record<string, Value>, cssOf: (value: Value) => string): void =>
  Object.entries(values).forEach(([name, value]) =>
    document.documentElement.style.setProperty(`--${prefix}-${name}`, cssOf(value)),
  );

const rem = (points: number): string => `${points / 16}rem`;

declare('color', colors, String);
declare('space', space, rem);
declare('radius', radii, rem);
declare('fill', tones, ({ fill }) => fill);
declare('on', tones, ({ text }) => text);
declare('type', typeScale, ({ size, lineHeight, family }) => `${rem(size)}/${rem(lineHeight)} ${family}, sans-serif`);

const root = document.getElementById('root');
if (root) createRoot(root).render(<Office />);
