import { host, lenient } from './engine';

/** Fabric's shadow node. React clones one to change it. */
export interface View {
  tag: number;
  type: string;
  props: Record<string, any>;
  children: View[];
  /** React's handle, which events are sent to. */
  fiber: unknown;
}

// The real node shows JavaScript no fields, and Reanimated copies whatever it sees.
const opaque = (view: View): View =>
  Object.defineProperties({} as View, Object.fromEntries(Object.entries(view).map(([key, value]) => [key, { value }])));

export const WINDOW = { width: 390, height: 844 };

const ROW_HEIGHT = 80;

let roots: View[] = [];
let deliver: (fiber: unknown, type: string, event: object) => void;
const laidOut = new Set<number>();

const clone = (view: View, children: View[], props?: object): View =>
  opaque({
    tag: view.tag,
    type: view.type,
    fiber: view.fiber,
    props: { ...view.props, ...props },
    children: [...children],
  });

const isHidden = ({ props }: View): boolean => props.display === 'none';

function flatten(views: View[], found: View[] = []): View[] {
  for (const view of views.filter((each) => !isHidden(each))) {
    found.push(view);
    flatten(view.children, found);
  }
  return found;
}

export const viewsIn = (parent?: View): View[] => flatten(parent ? [parent] : roots);

export const textOf = (parent?: View): string =>
  viewsIn(parent)
    .flatMap(({ type, props }) => (type === 'RCTRawText' ? props.text : []))
    .join(' ');

export function send(view: View, type: string, event: object): void {
  deliver(view.fiber, type, { target: view.tag, ...event });
}

// There is no layout: whatever scrolls fills the window, and all else is one row.
const heightOf = (view: View): number =>
  [view, ...view.children].some(({ type }) => type === 'RCTScrollView') ? WINDOW.height : ROW_HEIGHT;

/** Gives a size to each new view that asks for one, since lists and charts draw nothing until then. */
export function layOut(): boolean {
  const waiting = viewsIn().filter(({ tag, props }) => props.onLayout && !laidOut.has(tag));
  waiting.forEach((view) => {
    laidOut.add(view.tag);
    send(view, 'topLayout', { layout: { x: 0, y: 0, width: WINDOW.width, height: heightOf(view) } });
  });
  return waiting.length > 0;
}

export const measuring = {
  getBoundingClientRect: (view: View) => [0, 0, WINDOW.width, heightOf(view)],
  measure: (view: View, done: Function) => done(0, 0, WINDOW.width, heightOf(view), 0, 0),
  measureInWindow: (view: View, done: Function) => done(0, 0, WINDOW.width, heightOf(view)),
  measureLayout: (view: View, _from: View, _fail: Function, done: Function) => done(0, 0, WINDOW.width, heightOf(view)),
};

export function installViews(): void {
  host.nativeFabricUIManager = lenient({
    ...measuring,
    createNode: (tag: number, type: string, _root: number, props: object, fiber: unknown) =>
      opaque({ tag, type, props: { ...props }, children: [], fiber }),
    cloneNode: (view: View) => clone(view, view.children),
    cloneNodeWithNewProps: (view: View, props: object) => clone(view, view.children, props),
    cloneNodeWithNewChildren: (view: View) => clone(view, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) => clone(view, [], props),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_root: number, set: View[]) => (roots = set),
    registerEventHandler: (handler: typeof deliver) => (deliver = handler),
    unstable_DiscreteEventPriority: 1,
    unstable_DefaultEventPriority: 2,
    unstable_ContinuousEventPriority: 3,
    unstable_IdleEventPriority: 4,
    unstable_getCurrentEventPriority: () => 2,
  });
  Object.assign(host, {
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({
      ViewManagerNames: [],
      LazyViewManagersEnabled: true,
      genericBubblingEventTypes: {},
      genericDirectEventTypes: {},
    }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ NativeProps: {}, Commands: {} }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({ bubblingEventTypes: {}, directEventTypes: {} }),
  });
}
