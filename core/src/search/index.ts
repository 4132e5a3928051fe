// Apart from `library`, so that the app loads this and its libraries only when someone searches.
export * from './content';
export * from './places';
