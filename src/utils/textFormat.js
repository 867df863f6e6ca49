const NUMBER_FORMAT = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 4 });

/** "12,500". */
export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

/** "1 task" or "3 tasks". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
