type Part = string | false | null | undefined;

/** One line of facts, leaving out those that don't apply. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One spoken label, with a pause between its facts. */
export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}
