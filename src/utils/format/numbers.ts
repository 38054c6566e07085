const GROUPED_PATTERNS = {
  '.': /^\d{1,3}(,\d{2,3})*,\d{3}(\.\d*)?$/,
  ',': /^\d{1,3}(\.\d{3})+(,\d*)?$/,
};

/**
 * Reads `34.92` and `34,92` alike. Text that could mean two values, such as `1,250`, is read
 * with the locale's `decimalSeparator`. Returns null unless `text` is an unsigned number.
 */
export function parseNumber(
  text: string,
  decimalSeparator: '.' | ',',
): number | null {
  const digits = text.replace(/[\s'’]/g, '');
  const isUngrouped = /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits);
  const isGroupedByLocale =
    GROUPED_PATTERNS[decimalSeparator].test(digits) && digits[0] !== '0';
  if (isUngrouped && !isGroupedByLocale) {
    return Number(digits.replace(',', '.'));
  }
  if (GROUPED_PATTERNS['.'].test(digits)) {
    return Number(digits.replaceAll(',', ''));
  }
  if (GROUPED_PATTERNS[','].test(digits)) {
    return Number(digits.replaceAll('.', '').replace(',', '.'));
  }
  return null;
}

export function createNumberFormat(locale: string) {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formats = new Map<string, Intl.NumberFormat>();
  function formatWith(
    value: number,
    options: Intl.NumberFormatOptions,
  ): string {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? new Intl.NumberFormat(locale, options);
    formats.set(key, format);
    return format.format(value);
  }
  const decimalSeparator = formatWith(0.5, {}).includes(',') ? ',' : '.';

  return {
    number: (value: number, digits = 0) =>
      formatWith(value, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
    percent: (ratio: number) => formatWith(ratio, { style: 'percent' }),
    money: (amount: number, currency: string) =>
      formatWith(amount, { style: 'currency', currency }),
    /** The text for a number field: no grouping, and no trailing zeros. */
    numberInput: (value: number, maxDigits = 3) =>
      String(Number(value.toFixed(maxDigits))).replace('.', decimalSeparator),
    parseNumber: (text: string) => parseNumber(text, decimalSeparator),
  };
}
