import { Mutex } from 'es-toolkit';

/** Runs asynchronous operations one at a time, in the order of the calls. */
export class SerialQueue {
  private readonly mutex = new Mutex();

  async run<Result>(operation: () => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await operation();
    } finally {
      this.mutex.release();
    }
  }
}
