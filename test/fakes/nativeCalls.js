/** Returns the latency and failure controls of a fake. Each of its calls awaits the simulation. */
export function createNativeCallSimulator() {
  let delayMs = 0;
  let error = null;

  return {
    async simulateNativeCall() {
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (error) throw error;
    },
    setDelayMs(value) {
      delayMs = value;
    },
    /** Every call rejects with `value` until it is set to null. */
    setError(value) {
      error = value;
    },
  };
}
