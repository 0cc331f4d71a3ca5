import { execFile } from "node:child_process";
import { appendFile, chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir, userInfo } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import which from "which";

import type { TlsIdentity } from "../server/src/http/create-server";
import { startListening } from "../server/src/http/listen";
import { LOOPBACK } from "./stand-ins/stand-in";

const runProgram = promisify(execFile);

const PASSWORD = "temporary-cluster-password";

/** Debian keeps the server's programs off PATH, and some systems have no `pg_config`. */
export async function findPostgresProgram(name: string): Promise<string> {
  const pgConfig = await which("pg_config", { nothrow: true });
  const binDirectory = pgConfig && (await runProgram(pgConfig, ["--bindir"])).stdout.trim();
  return which(name, {
    path: [binDirectory, process.env.PATH].filter(Boolean).join(path.delimiter),
  });
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function findClusterUser(): Promise<{ uid: number; gid: number }> {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  const readId = async (flag: string) =>
    Number((await runProgram("id", [flag, "postgres"])).stdout);
  return { uid: await readId("-u"), gid: await readId("-g") };
}

async function findFreePort(): Promise<number> {
  const { port, close } = await startListening(createServer(), 0, LOOPBACK);
  await close();
  return port;
}

/** Starts a temporary cluster on loopback, with one empty database and its ordinary owner. */
export async function startPostgresCluster(tlsIdentity?: TlsIdentity) {
  const user = await findClusterUser();
  const port = await findFreePort();
  const directory = await mkdtemp(path.join(tmpdir(), "waymark-cluster-"));
  let isRunning = false;

  async function runAsClusterUser(name: string, args: string[]): Promise<void> {
    const env = { PATH: process.env.PATH, PGDATA: path.join(directory, "data"), LC_ALL: "C" };
    await runProgram(await findPostgresProgram(name), args, { ...user, cwd: directory, env });
  }

  async function writePrivateFile(relativePath: string, content: string): Promise<void> {
    await writeFile(path.join(directory, relativePath), content, { mode: 0o600 });
    await chown(path.join(directory, relativePath), user.uid, user.gid);
  }

  async function initialiseCluster(): Promise<void> {
    await chown(directory, user.uid, user.gid);
    await writePrivateFile("password", PASSWORD);
    await runAsClusterUser("initdb", [
      "--username=postgres",
      "--pwfile=password",
      "--encoding=UTF8",
      "--no-sync",
    ]);
    await appendFile(
      path.join(directory, "data/postgresql.conf"),
      [
        `listen_addresses = '${LOOPBACK}'`,
        `port = ${port}`,
        "unix_socket_directories = ''",
        `ssl = ${tlsIdentity ? "on" : "off"}`,
      ].join("\n"),
    );
    const connectionType = tlsIdentity ? "hostssl" : "host";
    await writePrivateFile(
      "data/pg_hba.conf",
      `${connectionType} all all ${LOOPBACK}/32 scram-sha-256\n`,
    );
    if (tlsIdentity) {
      await writePrivateFile("data/server.crt", tlsIdentity.cert);
      await writePrivateFile("data/server.key", tlsIdentity.key);
    }
  }

  async function start(): Promise<void> {
    await runAsClusterUser("pg_ctl", ["start", "--log=server.log"]);
    isRunning = true;
  }

  /** Stops with no checkpoint, as a crash does, so the next start recovers from the WAL. */
  async function crash(): Promise<void> {
    await runAsClusterUser("pg_ctl", ["stop", "--mode=immediate"]);
    isRunning = false;
  }

  async function close(): Promise<void> {
    if (isRunning) await crash();
    await rm(directory, { recursive: true });
  }

  try {
    await initialiseCluster();
    await start();
    await runAsClusterUser("psql", [
      `--dbname=postgres://postgres:${PASSWORD}@${LOOPBACK}:${port}`,
      `--command=create role waymark login createrole password '${PASSWORD}'`,
      "--command=create database waymark owner waymark",
    ]);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    databaseUrl: `postgres://waymark:${PASSWORD}@${LOOPBACK}:${port}/waymark`,
    start,
    crash,
    close,
  };
}
