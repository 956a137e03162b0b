/** expo-localization never finds the first weekday in a browser. Where Intl can't, it is Monday. */
export function firstWeekday() {
  try {
    const locale = new Intl.Locale(navigator.language);
    return (locale.getWeekInfo?.() ?? locale.weekInfo).firstDay - 1;
  } catch {
    return 0;
  }
}
