type FormatClass = typeof Intl.DateTimeFormat;

declare function require(name: string): unknown;

const offsetAtEnd = /GMT([+-]\d\d:\d\d(:\d\d)?)?$/;

function setFormatClass(value: FormatClass): void {
  Object.defineProperty(Intl, 'DateTimeFormat', { value, configurable: true, writable: true });
}

/** FormatJS's data files add themselves to the global class, so it is swapped in while they load. */
function loadFormatJs(): FormatClass {
  const installed = Intl.DateTimeFormat;
  require('@formatjs/intl-locale/polyfill.js');
  const { DateTimeFormat } = require('@formatjs/intl-datetimeformat') as { DateTimeFormat: FormatClass };
  setFormatClass(DateTimeFormat);
  try {
    require('@formatjs/intl-datetimeformat/locale-data/en.js');
    require('@formatjs/intl-datetimeformat/add-all-tz.js');
  } finally {
    setFormatClass(installed);
  }
  return DateTimeFormat;
}

/**
 * Hermes on iOS rejects some zone names, such as Asia/Kolkata, and @date-fns/tz then gives NaN.
 * FormatJS knows them all but is slow to load, so it loads only for a zone that the engine fails on.
 */
export function installTimeZoneFallback(): void {
  const EngineFormat = Intl.DateTimeFormat;
  let FormatJs: FormatClass | undefined;

  function engineFormat(...[locales, options]: Parameters<FormatClass>): Intl.DateTimeFormat | undefined {
    try {
      const format = new EngineFormat(locales, options);
      return options?.timeZoneName === 'longOffset' && !offsetAtEnd.test(format.format(0)) ? undefined : format;
    } catch {
      return undefined;
    }
  }

  function createFormat(...[locales, options]: Parameters<FormatClass>): Intl.DateTimeFormat {
    if (options?.timeZone === undefined) {
      return new EngineFormat(locales, options);
    }
    return engineFormat(locales, options) ?? new (FormatJs ??= loadFormatJs())(locales, options);
  }

  setFormatClass(
    new Proxy(EngineFormat, {
      construct: (_target, args: Parameters<FormatClass>) => createFormat(...args),
      apply: (_target, _this, args: Parameters<FormatClass>) => createFormat(...args),
    }),
  );
}
