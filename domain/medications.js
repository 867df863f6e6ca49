/** An rxcui is RxNorm's concept identifier: at most 8 digits, held as text. */
export const RXCUI_PATTERN = /^\d{1,8}$/;
