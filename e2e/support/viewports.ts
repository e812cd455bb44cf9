export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const LANDSCAPE_PHONE = { width: 844, height: 390 };
export const DESKTOP = { width: 1440, height: 900 };
