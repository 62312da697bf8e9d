/** A network folder that can't be used. `place` is a file, with a line or a path where there is one. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(place: string, cause: string) {
    super(`${place}: ${cause}`);
  }
}

export function placeOf(file: string, line: number): string {
  return `${file}, line ${line}`;
}

export function operatorMistake(path: string, cause: string): NetworkError {
  return new NetworkError(path ? `operator.json, ${path}` : 'operator.json', cause);
}

/** A value from a file, made short and safe to print. */
export function quoted(value: string): string {
  return JSON.stringify(value.length > 80 ? `${value.slice(0, 80)}…` : value);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** The rows of one file that were left out for one cause. `line` and `value` are those of the first. */
export interface SetAside {
  file: string;
  cause: string;
  count: number;
  line: number;
  value: string;
}

export class SetAsideList {
  private readonly byCause = new Map<string, SetAside>();

  add(file: string, line: number, cause: string, value: string): void {
    const known = this.byCause.get(file + cause);
    if (known) known.count += 1;
    else this.byCause.set(file + cause, { file, cause, count: 1, line, value });
  }

  all(): SetAside[] {
    return [...this.byCause.values()];
  }
}

export function describeSetAside({ file, line, cause, value, count }: SetAside): string {
  const others = count > 1 ? `, and ${(count - 1).toLocaleString('en')} more like it` : '';
  return `${placeOf(file, line)}: ${cause} (${quoted(value)})${others}`;
}
