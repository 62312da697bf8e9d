import { parseDirection } from '@noriba/contract';

export function lineOfDirection(direction: string): string {
  return parseDirection(direction)?.lineId ?? direction;
}
