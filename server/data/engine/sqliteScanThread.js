import { parentPort, workerData } from 'node:worker_threads';
import { connectSqlite } from './sqliteConnection.js';

const connection = connectSqlite(workerData.file, { readonly: true });

parentPort.on('message', ({ id, query, close }) => {
  if (close) {
    connection.database.close();
    parentPort.close();
    return;
  }
  connection.query(query).then(
    (rows) => parentPort.postMessage({ id, rows }),
    (error) => parentPort.postMessage({ id, failure: error.message }),
  );
});
