export interface HealthStore {
  /** Stops the background task and unlinks the health store, as far as the platform allows. */
  disconnect(): Promise<void>;
}
