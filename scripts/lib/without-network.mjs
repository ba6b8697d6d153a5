// Preloaded into a tool that has no offline mode. It fails as Node's own `fetch` does offline.
globalThis.fetch = async () => {
  throw new TypeError('fetch failed', { cause: 'This run is kept off the network.' });
};
