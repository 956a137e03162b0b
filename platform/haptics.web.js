export function lightTap() {}
