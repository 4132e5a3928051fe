import { useEffect, useState, type ReactNode } from 'react';
import { reload, useSession } from '../api';

interface Props<T> {
  path: string;
  load: (path: string) => Promise<T>;
  children: (value: T) => ReactNode;
}

/** Reads again after every change. What was read stays meanwhile, so that an open form keeps its text. */
export default function Loaded<T>({ path, load, children }: Props<T>): ReactNode {
  const changeCount = useSession((session) => session.changeCount);
  const [loaded, setLoaded] = useState<{ path: string; value: T }>();
  const [problem, setProblem] = useState<string>();
  useEffect(() => {
    let isWanted = true;
    setProblem(undefined);
    load(path).then(
      (value) => isWanted && setLoaded({ path, value }),
      ({ message }: Error) => isWanted && setProblem(message.replace(/^\w+: /, '')),
    );
    return () => void (isWanted = false);
  }, [path, load, changeCount]);
  return (
    <>
      {problem && (
        <div role="alert" className="notice fair row">
          <span className="grow">{problem}</span>
          <button type="button" onClick={() => reload()}>
            Try again
          </button>
        </div>
      )}
      {loaded?.path === path ? children(loaded.value) : !problem && <small>Loading…</small>}
    </>
  );
}
