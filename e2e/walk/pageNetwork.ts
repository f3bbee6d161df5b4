// Runs inside the page. It counts the app's requests, and can lose the reply to a write.

export type PageNetwork = ReturnType<typeof installNetwork>;
/** Only the reply, or the connection with it, so that the app cannot ask what became of the write. */
export type Loss = 'reply' | 'connection';

export function installNetwork() {
  const realFetch = fetch;
  const network = {
    /** Those under way, without the wait for events. */
    requests: 0,
    heardUpTo: -1,
    /** What the next write that succeeds will lose. */
    loss: undefined as Loss | undefined,
    reconnect: () => localStorage.removeItem('walkCutOff'),
  };
  /** Other requests wait for it, so that none slips through between the write and the loss. */
  let doomedWrite: Promise<unknown> | undefined;

  async function sendAndLose(address, options) {
    const response = await realFetch(address, options);
    if (!response.ok) return response;
    // In the storage, it outlasts a reload.
    if (network.loss === 'connection') localStorage.walkCutOff = true;
    network.loss = undefined;
    throw new TypeError('Failed to fetch');
  }

  async function send(address, options) {
    await doomedWrite;
    if (localStorage.walkCutOff) throw new TypeError('Failed to fetch');
    const isWrite = options?.headers?.['Idempotency-Key'] || String(address).includes('/pos/orders');
    if (!network.loss || !isWrite) return realFetch(address, options);
    const sending = sendAndLose(address, options);
    doomedWrite = sending.catch(() => {});
    return sending;
  }

  window.fetch = async (address, options) => {
    const cursor = String(address).match(/\/events\?.*after=(\d+)/)?.[1];
    if (cursor) return ((network.heardUpTo = Number(cursor)), send(address, options));
    network.requests++;
    try {
      const response = await send(address, options);
      const body = await response.text();
      // With the body at hand, the app's next request starts before any timer can find it idle.
      return Object.assign(response, { json: async () => JSON.parse(body) });
    } finally {
      network.requests--;
    }
  };
  return network;
}
