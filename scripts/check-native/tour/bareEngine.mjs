// Runs one script as the `hermes` program would: with none of Node's globals, and without what Hermes lacks.
/* global TextEncoder, atob, btoa */
import { readFileSync } from 'node:fs';
import { constants, createContext, runInContext } from 'node:vm';

const file = process.argv[2];

const context = Object.assign(createContext(constants.DONT_CONTEXTIFY), {
  print: (line) => console.log(line),
  setTimeout: (callback) => setImmediate(callback),
  TextEncoder,
  atob,
  btoa,
  HermesInternal: {
    hasPromise: () => true,
    useEngineQueue: () => true,
    enablePromiseRejectionTracker: ({ onUnhandled }) =>
      process.on('unhandledRejection', (error) => onUnhandled(0, error)),
  },
});

runInContext(
  `delete Array.prototype.toSorted;
   delete Object.groupBy;
   delete Map.groupBy;
   delete Array.fromAsync;
   delete globalThis.FinalizationRegistry;
   delete globalThis.WebAssembly;
   delete globalThis.Iterator;
   Object.getOwnPropertyNames(Intl)
     .filter((name) => !['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name))
     .forEach((name) => delete Intl[name]);
   (function (iterators) {
     Object.getOwnPropertyNames(iterators).forEach((helper) => delete iterators[helper]);
   })(Object.getPrototypeOf(Object.getPrototypeOf([].values())));`,
  context,
);
runInContext(readFileSync(file, 'utf8'), context, { filename: file });
