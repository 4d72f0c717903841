/** Only the phone app ticks. */
export function tick(): void {}
