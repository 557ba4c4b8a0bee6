import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

// Only the superuser needs no password.
const WHO_MAY_CONNECT = 'host all postgres 127.0.0.1/32 trust\nhost all all 127.0.0.1/32 scram-sha-256\n';

const run = async (...command) => (await promisify(execFile)(...command)).stdout.trim();

export async function queryPostgres(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** A new database on the server at `clusterUrl`. */
export async function createDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(clusterUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(clusterUrl), { pathname: name }).href,
    drop: () => queryPostgres(clusterUrl, `drop database if exists ${name} with (force)`),
  };
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  return {
    uid: Number(await run('id', ['-u', 'postgres'])),
    gid: Number(await run('id', ['-g', 'postgres'])),
  };
}

/** A throw-away PostgreSQL cluster on loopback, from the programs that pg_config names or PATH holds. */
export async function startPostgresCluster() {
  const [folder, port, owner, programs] = await Promise.all([
    mkdtemp(join(tmpdir(), 'roof-leak-postgres-')),
    freePort(),
    clusterOwner(),
    run('pg_config', ['--bindir']).catch(() => null),
  ]);
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const env = {
    PATH: [programs, process.env.PATH].filter(Boolean).join(delimiter),
    PGDATA: join(folder, 'data'),
    LC_ALL: 'C',
  };
  const tool = (name, ...options) => run(name, options, { ...owner, env, cwd: folder });
  const removeFolder = () => rm(folder, { recursive: true, force: true });

  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=400`;
  const start = () => tool('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', options);
  const stop = () => tool('pg_ctl', 'stop', '--wait', '--mode', 'fast');

  try {
    await tool('initdb', '--username', 'postgres', '--auth', 'trust', '--encoding', 'UTF8', '--no-sync');
    await writeFile(join(env.PGDATA, 'pg_hba.conf'), WHO_MAY_CONNECT);
    await start();
  } catch (cause) {
    await removeFolder();
    throw new Error(`Could not start PostgreSQL. Is it installed? ${cause.message}`, { cause });
  }

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    close: () => stop().finally(removeFolder),
  };
}
