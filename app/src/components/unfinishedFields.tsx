import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

// A date or time that is half typed or out of bounds never reaches its form, which still holds the one before.
// So while a screen or sheet has such a field, its footer and its return key do nothing.

const CountContext = createContext<(change: number) => void>(() => undefined);
const HasUnfinishedContext = createContext(false);

export const FieldScope = ({ children }: { children: ReactNode }): ReactElement => {
  const [count, setCount] = useState(0);
  const [add] = useState(() => (change: number) => setCount((before) => before + change));
  return (
    <CountContext value={add}>
      <HasUnfinishedContext value={count > 0}>{children}</HasUnfinishedContext>
    </CountContext>
  );
};

export const useMarkUnfinished = (isUnfinished: boolean): void => {
  const add = useContext(CountContext);
  useEffect(() => {
    if (!isUnfinished) return undefined;
    add(1);
    return () => add(-1);
  }, [add, isUnfinished]);
};

export const useHasUnfinishedField = (): boolean => useContext(HasUnfinishedContext);

/** True around a screen's or sheet's footer. */
export const InFooterContext = createContext(false);
