export function vibrate(_effect: string): void {}
