import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * A read connection on a thread of its own, started at first use, so that a long query holds up no request.
 */
export function createScanner(file) {
  const pending = new Map();
  let lastId = 0;
  let worker = null;

  function start() {
    const script = new URL('./sqliteScanThread.js', import.meta.url);
    return new Worker(script, { workerData: { file }, execArgv: [] })
      .on('message', ({ id, rows, failure }) => {
        const { resolve, reject } = pending.get(id);
        pending.delete(id);
        if (rows) resolve(rows);
        else reject(new Error(failure));
      })
      .on('error', (error) => {
        worker = null;
        pending.forEach(({ reject }) => reject(error));
        pending.clear();
      });
  }

  return {
    dialect: 'sqlite',
    query: (query) =>
      new Promise((resolve, reject) => {
        worker ??= start();
        pending.set(++lastId, { resolve, reject });
        worker.postMessage({ id: lastId, query });
      }),
    async close() {
      if (!worker) return;
      worker.postMessage({ close: true });
      await once(worker, 'exit');
    },
  };
}
