// Browsers have plural rules and every time zone built in.
export {};
