export interface Fault<Method extends string> {
  method: Method;
  /** `fail` does nothing and throws; `timeOut` does the work and then throws. */
  mode: 'fail' | 'timeOut';
  /** How many calls it hits. Left out, it lasts until `calm`. */
  times?: number;
  /** Hits only calls whose request holds this text, such as a payment's or a booking's id. */
  about?: string;
}

/** A provider that tests can make misbehave. */
export class Disturbable<Method extends string> {
  private faults: Required<Fault<Method>>[] = [];

  async disturb(fault: Fault<Method>): Promise<void> {
    this.faults.push({ times: Infinity, about: '', ...fault });
  }

  /** Ends every fault, or those with this `about`. */
  async calm(about?: string): Promise<void> {
    this.faults = about ? this.faults.filter((fault) => fault.about !== about) : [];
  }

  protected async answer<Answer>(
    method: Method,
    request: unknown,
    work: () => Answer,
  ): Promise<Answer> {
    const fault = this.faults.find(
      (each) =>
        each.method === method && each.times > 0 && JSON.stringify(request).includes(each.about),
    );
    if (!fault) return work();
    fault.times -= 1;
    if (fault.mode === 'timeOut') work();
    throw new Error(fault.mode === 'fail' ? 'The provider refused' : 'The provider timed out');
  }
}
