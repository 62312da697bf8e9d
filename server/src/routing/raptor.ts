import { CAN_ALIGHT } from '../network';
import { NEVER } from './changes';
import type { Layout } from './layout';
import { rideBetween, type Path, type Ride } from './paths';
import { periodsBetween } from './periods';

export const MAX_RIDES = 12;

/** Stations are indexes and times are seconds of the window, in real time whichever way the scan runs. */
export interface Scan {
  /** Where the time is given: the origin of a forward scan, the destination of a backward one. */
  source: number;
  target: number;
  time: number;
  /** The worst time to accept at the target. */
  limit?: number;
  maxRides?: number;
  bus: boolean;
}

// A label tells how a station was reached by a ride. These are its fields.
const PREVIOUS = 0;
const ON_TRIP = 1;
const ON_SLOT = 2;
const OFF_TRIP = 3;
const OFF_SLOT = 4;
const LABEL_SIZE = 5;
const NO_LABEL = -1;

/** Below NEVER plus any time, negated ones too. */
const NO_LIMIT = NEVER / 2;

/**
 * RAPTOR (Delling, Pajor and Werneck): round k finds the best time at each station with k rides. It is
 * worded for a forward search; a mirrored layout turns it into the backward one. Its arrays are reused
 * from scan to scan.
 */
export class Raptor {
  /** By station. Arrivals are kept apart from readiness to board, so that no walk follows a walk. */
  private readonly arrived: Int32Array;
  private readonly ready: Int32Array;
  /** The periods by which the last round improved `ready`. Any later trip has been tried already. */
  private readonly gained: Int32Array;
  private readonly readyLabel: Int32Array;
  private readonly readyWalk: Int32Array;
  private readonly walkToTarget: Int32Array;
  private readonly isReached: Uint8Array;
  private readonly labels: Int32Array;

  private readonly marked: Int32Array;
  private markedCount = 0;
  private readonly reached: Int32Array;
  private reachedCount = 0;

  /** By lane, the first and last slot to board at in this round. */
  private firstSlot = new Int32Array(0);
  private lastSlot = new Int32Array(0);
  private queue = new Int32Array(0);

  private roundLabels = 0;
  private best = NEVER;
  private bestLabel = NO_LABEL;

  constructor(stationCount: number) {
    this.arrived = new Int32Array(stationCount);
    this.ready = new Int32Array(stationCount);
    this.gained = new Int32Array(stationCount);
    this.readyLabel = new Int32Array(stationCount);
    this.readyWalk = new Int32Array(stationCount);
    this.walkToTarget = new Int32Array(stationCount);
    this.isReached = new Uint8Array(stationCount);
    this.labels = new Int32Array(MAX_RIDES * stationCount * LABEL_SIZE);
    this.marked = new Int32Array(stationCount);
    this.reached = new Int32Array(stationCount);
  }

  /** The best path for each number of rides that beats all those with fewer, fewest rides first. */
  scan(layout: Layout, scan: Scan): Path[] {
    const { maxRides = MAX_RIDES, bus, target } = scan;
    this.start(layout, scan);
    const paths: Path[] = [];
    for (let round = 0; round < maxRides && this.markedCount > 0; round++) {
      this.roundLabels = round * this.arrived.length * LABEL_SIZE;
      this.bestLabel = NO_LABEL;
      this.scanLanes(layout, this.queueLanes(layout, bus), target);
      if (this.bestLabel !== NO_LABEL) paths.push(this.bestPath(layout));
      this.unmark();
      this.change(layout);
    }
    this.unmark();
    return paths;
  }

  private start(layout: Layout, { source, target, time, limit }: Scan): void {
    const { sign, walksBehind } = layout;
    this.best = limit === undefined ? NO_LIMIT : sign * limit + 1;
    this.arrived.fill(NEVER);
    this.ready.fill(NEVER);
    this.walkToTarget.fill(NEVER);
    this.walkToTarget[target] = 0;
    for (let walk = walksBehind.start[target]; walk < walksBehind.start[target + 1]; walk++) {
      this.walkToTarget[walksBehind.station[walk]] = walksBehind.seconds[walk];
    }
    if (this.queue.length < layout.lanes.length) {
      this.queue = new Int32Array(layout.lanes.length * 2);
      this.firstSlot = new Int32Array(this.queue.length).fill(NEVER);
      this.lastSlot = new Int32Array(this.queue.length);
    }
    this.setOff(layout, source, (sign * time) | 0, 0, NO_LABEL);
  }

  private queueLanes({ visitStart, visitSlot, slotLane, slotPeriods, isBus }: Layout, bus: boolean): number {
    const { marked, markedCount, firstSlot, lastSlot, queue } = this;
    let laneCount = 0;
    for (let index = 0; index < markedCount; index++) {
      const station = marked[index];
      const gained = this.gained[station];
      for (let entry = visitStart[station], end = visitStart[station + 1]; entry < end; entry++) {
        const slot = visitSlot[entry];
        if (!(slotPeriods[slot] & gained)) continue;
        const lane = slotLane[slot];
        if (firstSlot[lane] === NEVER) {
          if (!bus && isBus[lane]) continue;
          queue[laneCount++] = lane;
          firstSlot[lane] = lastSlot[lane] = slot;
        } else if (slot < firstSlot[lane]) firstSlot[lane] = slot;
        else if (slot > lastSlot[lane]) lastSlot[lane] = slot;
      }
    }
    return laneCount;
  }

  /** The target's own lanes go first, since the time that they set cuts the others short. */
  private scanLanes(layout: Layout, laneCount: number, target: number): void {
    const { firstSlot, queue } = this;
    for (let visit = layout.visitStart[target]; visit < layout.visitStart[target + 1]; visit++) {
      const lane = layout.slotLane[layout.visitSlot[visit]];
      if (firstSlot[lane] !== NEVER) this.scanLane(layout, lane);
    }
    for (let index = 0; index < laneCount; index++) {
      if (firstSlot[queue[index]] !== NEVER) this.scanLane(layout, queue[index]);
    }
  }

  private scanLane(layout: Layout, lane: number): void {
    const { sign, slotStation, slotCall, slotAccess, slotPeriods, tripOffset, tripShift } = layout;
    const { arrived, gained, readyWalk } = this;
    const boardTimes = layout.boardTimes[lane];
    const alightTimes = layout.alightTimes[lane];
    const firstTrip = layout.tripStart[lane];
    const noTrip = layout.tripStart[lane + 1];
    const endSlot = layout.slotStart[lane + 1];
    const lastBoarding = this.lastSlot[lane];
    let slot = this.firstSlot[lane];
    this.firstSlot[lane] = NEVER;

    let trip = noTrip;
    let onSlot = slot;
    for (; slot < endSlot; slot++) {
      const station = slotStation[slot];
      const call = slotCall[slot];
      const time =
        trip === noTrip ? NEVER : Math.imul(sign, alightTimes[tripOffset[trip] + call] + tripShift[trip]);
      if (time >= this.best) {
        if (slot > lastBoarding) return;
      } else if (time < arrived[station] && slotAccess[slot] & CAN_ALIGHT) {
        this.alight(layout, time, trip, onSlot, trip, slot);
      }

      if (!(slotPeriods[slot] & gained[station])) continue;
      const ready = this.ready[station];
      // The first trip that leaves once the rider is ready, sought in growing strides from the likeliest.
      let low = firstTrip;
      let high = trip;
      let probe = trip === noTrip ? layout.lastCaught[lane] : trip - 1;
      for (let stride = 1; low < high; stride *= 2) {
        if (Math.imul(sign, boardTimes[tripOffset[probe] + call] + tripShift[probe]) < ready) {
          low = probe + 1;
          probe = Math.min(probe + stride, (low + high) >> 1);
        } else {
          high = probe;
          probe = Math.max(probe - stride, (low + high) >> 1);
        }
      }
      if (low < trip) {
        trip = layout.lastCaught[lane] = low;
        onSlot = slot;
      } else if (trip !== noTrip && readyWalk[station] < readyWalk[slotStation[onSlot]]) {
        // Of two places to catch one trip, take that with the shorter walk.
        if (Math.imul(sign, boardTimes[tripOffset[trip] + call] + tripShift[trip]) >= ready) onSlot = slot;
      }
    }
    if (trip !== noTrip && layout.onward[lane] !== null)
      this.stayAboard(layout, lane, trip - firstTrip, onSlot);
  }

  private stayAboard(layout: Layout, fromLane: number, position: number, onSlot: number): void {
    const { sign, slotStart, slotStation, slotCall, slotAccess, tripOffset, tripShift } = layout;
    for (const { lane, take, becomes } of layout.onward[fromLane]!) {
      if (take[position] < 0) continue;
      const trip = becomes[position];
      const times = layout.alightTimes[lane];
      for (let slot = slotStart[lane]; slot < slotStart[lane + 1]; slot++) {
        if (!(slotAccess[slot] & CAN_ALIGHT)) continue;
        const time = Math.imul(sign, times[tripOffset[trip] + slotCall[slot]] + tripShift[trip]);
        if (time >= this.best) break;
        if (time < this.arrived[slotStation[slot]])
          this.alight(layout, time, take[position], onSlot, trip, slot);
      }
    }
  }

  private alight(
    layout: Layout,
    time: number,
    onTrip: number,
    onSlot: number,
    offTrip: number,
    offSlot: number,
  ): void {
    const { labels } = this;
    const station = layout.slotStation[offSlot];
    const label = this.roundLabels + station * LABEL_SIZE;
    this.arrived[station] = time;
    labels[label + PREVIOUS] = this.readyLabel[layout.slotStation[onSlot]];
    labels[label + ON_TRIP] = onTrip;
    labels[label + ON_SLOT] = onSlot;
    labels[label + OFF_TRIP] = offTrip;
    labels[label + OFF_SLOT] = offSlot;
    if (!this.isReached[station]) {
      this.isReached[station] = 1;
      this.reached[this.reachedCount++] = station;
    }
    if (time + this.walkToTarget[station] < this.best) {
      this.best = time + this.walkToTarget[station];
      this.bestLabel = label;
    }
  }

  private change(layout: Layout): void {
    for (let index = 0; index < this.reachedCount; index++) {
      const station = this.reached[index];
      this.isReached[station] = 0;
      const label = this.roundLabels + station * LABEL_SIZE;
      this.setOff(layout, station, this.arrived[station], layout.changeSeconds[station], label);
    }
    this.reachedCount = 0;
  }

  /** Makes the rider ready to board at a station and at those within a walk of it. */
  private setOff({ walksAhead }: Layout, station: number, time: number, change: number, label: number): void {
    this.getReady(station, time + change, 0, label);
    const { start, station: others, seconds } = walksAhead;
    for (let walk = start[station], end = start[station + 1]; walk < end; walk++) {
      this.getReady(others[walk], time + seconds[walk], seconds[walk], label);
    }
  }

  private getReady(station: number, time: number, walk: number, label: number): void {
    const before = Math.min(this.ready[station], this.best);
    if (time >= before) return;
    if (this.gained[station] === 0) this.marked[this.markedCount++] = station;
    this.gained[station] |= periodsBetween(time, before);
    this.ready[station] = time;
    this.readyLabel[station] = label;
    this.readyWalk[station] = walk;
  }

  private unmark(): void {
    for (let index = 0; index < this.markedCount; index++) this.gained[this.marked[index]] = 0;
    this.markedCount = 0;
  }

  private bestPath(layout: Layout): Path {
    const { labels } = this;
    const rides: Ride[] = [];
    for (let label = this.bestLabel; label !== NO_LABEL; label = labels[label + PREVIOUS]) {
      const on = [labels[label + ON_TRIP], labels[label + ON_SLOT]] as const;
      const off = [labels[label + OFF_TRIP], labels[label + OFF_SLOT]] as const;
      if (layout.sign > 0) rides.unshift(rideBetween(layout, ...on, ...off));
      else rides.push(rideBetween(layout, ...off, ...on));
    }
    return { rides, time: layout.sign * this.best };
  }
}
