/** English only, with the options that the app and FormatJS use. Like iOS, it has no `formatToParts`. */
class NumberFormat {
  constructor(
    _locales?: unknown,
    private readonly options: Intl.NumberFormatOptions = {},
  ) {}

  static supportedLocalesOf = (locales: string | string[]): string[] => [locales].flat();

  resolvedOptions = (): object => ({ locale: 'en-US', numberingSystem: 'latn', ...this.options });

  get format(): (value: number) => string {
    return (value) => this.write(value);
  }

  private write(value: number): string {
    const {
      minimumIntegerDigits = 1,
      minimumFractionDigits = 0,
      maximumFractionDigits = 3,
      useGrouping,
    } = this.options;
    const [whole = '', fraction = ''] = Math.abs(value).toFixed(maximumFractionDigits).split('.');
    const digits = whole.padStart(minimumIntegerDigits, '0');
    const decimals = fraction.replace(/0+$/, '').padEnd(minimumFractionDigits, '0');
    const grouped = useGrouping === false ? digits : digits.replace(/\B(?=(\d{3})+$)/g, ',');
    return `${value < 0 ? '-' : ''}${grouped}${decimals && `.${decimals}`}`;
  }
}

/** On a phone Hermes leaves numbers to the system. On Linux it has only a placeholder, which writes 1 as 1.000000. */
export function installNumbers(): void {
  if (new Intl.NumberFormat('en-US').format(1) !== '1') Object.assign(Intl, { NumberFormat });
}
