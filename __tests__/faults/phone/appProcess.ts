import fc from 'fast-check';
import noop from 'lodash/noop';
import {sleep} from './virtualTime';

const FAULT_TYPES = [
  'kill',
  'offline',
  'lostReply',
  'expiredToken',
  'rateLimit',
  'fullStorage',
] as const;
export type FaultType = (typeof FAULT_TYPES)[number];

export interface Fault {
  type: FaultType;
  /** The number of storage, file and network calls before the fault starts. */
  callCount: number;
  durationMs: number;
}

export const faultArbitrary = fc.record<Fault>({
  type: fc.constantFrom(...FAULT_TYPES),
  callCount: fc.oneof(fc.nat(6), fc.nat(60)),
  durationMs: fc.constantFrom(3, 200, 5000, 90_000),
});

/** The faults that are scheduled or active on one phone. */
export class FaultSchedule {
  readonly changeListeners = new Set<() => void>();
  private activeTypes: FaultType[] = [];
  private scheduledFaults: Fault[] = [];

  schedule(faults: Fault[]) {
    this.scheduledFaults = faults.map(fault => ({...fault}));
  }

  isActive(type: FaultType) {
    return this.activeTypes.includes(type);
  }

  /** Returns the function that ends the fault. */
  start(type: FaultType) {
    this.activeTypes.push(type);
    this.changeListeners.forEach(listener => listener());
    return () => {
      this.activeTypes.splice(this.activeTypes.indexOf(type), 1);
      this.changeListeners.forEach(listener => listener());
    };
  }

  countCall() {
    for (const fault of this.scheduledFaults) {
      if (fault.callCount-- === 0) {
        setTimeout(this.start(fault.type), fault.durationMs);
      }
    }
  }
}

/** One run of the app. After a kill, none of its calls has an effect or returns. */
export class AppProcess {
  isAlive = true;

  constructor(readonly faults: FaultSchedule) {}

  async startCall(latencyMs: number) {
    await sleep(latencyMs);
    if (this.isAlive) {
      this.faults.countCall();
    }
    if (!this.isAlive) {
      await new Promise(noop);
    }
  }

  subscribeToFaults(listener: () => void) {
    const notifyIfAlive = () => this.isAlive && listener();
    this.faults.changeListeners.add(notifyIfAlive);
    return () => this.faults.changeListeners.delete(notifyIfAlive);
  }
}
