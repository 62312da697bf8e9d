import type { Instant } from '../network';

/** An answer, and the moments at which it may turn into another. */
export interface Timed<Value> {
  value: Value;
  turningPoints: readonly Instant[];
}

/** Keeps an answer until its input is another object, or the clock crosses a turning point either way. */
export function timedMemo<Input, Value>(
  compute: (input: Input, now: Instant) => Timed<Value>,
): (input: Input, now: Instant) => Value {
  let kept: { input: Input; value: Value; from: Instant; until: Instant } | undefined;
  return (input, now) => {
    if (kept && kept.input === input && now >= kept.from && now < kept.until) return kept.value;
    const { value, turningPoints } = compute(input, now);
    kept = { input, value, from: -Infinity, until: Infinity };
    for (const point of turningPoints) {
      if (point <= now) kept.from = Math.max(kept.from, point);
      else kept.until = Math.min(kept.until, point);
    }
    return value;
  };
}
