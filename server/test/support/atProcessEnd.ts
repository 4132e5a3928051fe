const cleanUps = new Set();

const cleanUpAll = () => {
  cleanUps.forEach((cleanUp) => cleanUp());
  cleanUps.clear();
};

process.once('exit', cleanUpAll);
for (const signal of ['SIGINT', 'SIGTERM']) {
  // A signal ends a process without its `exit` event.
  process.once(signal, () => {
    cleanUpAll();
    if (process.listenerCount(signal) === 0) {
      process.kill(process.pid, signal);
    }
  });
}

/** Leaves no server running after a run that was interrupted. Gives the function that calls it off. */
export const atProcessEnd = (cleanUp) => {
  cleanUps.add(cleanUp);
  return () => cleanUps.delete(cleanUp);
};
