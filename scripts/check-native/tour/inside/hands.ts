// What a patient does to the app, as the events that the native side would send.
import { name as appName } from '../../../../app/app.json';
import { appModule, ensure, host } from './engine';
import { pass, sinceStart } from './time';
import { layOut, send, textOf, viewsIn, type View } from './views';

const MOST_LAYOUTS = 6;
const DEEPEST = 4;

/** The names of the screens that have been seen. */
export const seen: string[] = [];

export const navigation = (): any => appModule('navigation/navigationRef.ts').navigationRef;

/** Longer than the half second in which a second tap is taken for a tremor. */
export async function settle(): Promise<void> {
  await pass(600);
  for (let round = 0; round < MOST_LAYOUTS && layOut(); round++) await pass(100);
}

export async function mountApp(): Promise<void> {
  host.RN$AppRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
  await settle();
}

const lastOf = (views: View[]): View | undefined => views[views.length - 1];

/** The screen in front. */
export function screen(): View {
  const { name } = navigation().getCurrentRoute();
  const view = lastOf(viewsIn().filter(({ props }) => props.testID === `screen-${name}`));
  ensure(view, `${name} is not shown, but: ${textOf().slice(0, 300)}`);
  return view;
}

export function expectScreen(name: string): void {
  ensure(screen().props.testID === `screen-${name}`, `${screen().props.testID} is shown in place of ${name}`);
  seen.push(name);
}

export function expectText(text: RegExp): void {
  ensure(text.test(textOf(screen())), `${text} is not in: ${textOf(screen()).slice(0, 600)}`);
}

export async function open(name: string, params?: object): Promise<void> {
  navigation().navigate(name, params);
  await settle();
  expectScreen(name);
}

/** Goes back to Today, from whatever a step left open. */
export async function goHome(): Promise<void> {
  for (let depth = 0; depth < DEEPEST && navigation().canGoBack(); depth++) {
    navigation().goBack();
    await settle();
  }
  expectScreen('Today');
}

export const labelOf = (view: View): string => view.props.accessibilityLabel ?? textOf(view);

export const controls = (role: string, within = screen()): View[] =>
  viewsIn(within).filter(({ props }) => (props.role ?? props.accessibilityRole) === role);

export function control(role: string, label: RegExp, within = screen()): View {
  const all = controls(role, within);
  const view = all.find((each) => label.test(labelOf(each)));
  ensure(view, `No ${role} is called ${label}, only: ${all.map(labelOf).join(' | ')}`);
  return view;
}

export async function tap(view: View): Promise<void> {
  const touch = { identifier: 0, target: view.tag, pageX: 20, pageY: 20, timestamp: sinceStart() };
  send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
  await pass(50);
  send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  await settle();
}

export const press = (label: RegExp): Promise<void> => tap(control('button', label));

export async function typeIn(text: string): Promise<void> {
  const field = viewsIn(screen()).find(({ type }) => /TextInput/.test(type));
  ensure(field, 'The screen has no field');
  send(field, 'topChange', { text, eventCount: (field.props.mostRecentEventCount ?? 0) + 1 });
  await settle();
}
