import { CAN_ALIGHT, CAN_BOARD, type Pattern, type Station } from '../network';

/** Where a rider boards and leaves, as calls of the train. */
export interface RideCalls {
  fromCall: number;
  toCall: number;
}

/** On a loop, the first ride between the two that passes neither of them on the way. */
export function rideCalls({ stations, access }: Pattern, from: Station, to: Station): RideCalls | null {
  let fromCall = -1;
  for (let call = 0; call < stations.length; call++) {
    if (fromCall >= 0 && stations[call] === to.index && access[call] & CAN_ALIGHT)
      return { fromCall, toCall: call };
    if (stations[call] === from.index && access[call] & CAN_BOARD) fromCall = call;
  }
  return null;
}
