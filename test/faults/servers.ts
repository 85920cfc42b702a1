import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';

/** The production server as a process of its own, on the world's database. */
async function startServer(world, name) {
  let child;
  const server = {
    url: null,
    /** Its last output, if it ended without being killed. */
    crash: null,
    start: () =>
      new Promise((resolve, reject) => {
        const env = { ...world.env, LOG_LEVEL: 'info', PGAPPNAME: name, PGPASSWORD: process.env.PGPASSWORD };
        let errors = '';
        child = spawn(process.execPath, ['backend/dist/faults.js'], { env });
        child.stderr.on('data', (text) => (errors += text));
        child.on('close', (code, signal) => {
          if (signal !== 'SIGKILL')
            reject(new Error((server.crash = `${name} ended with ${signal ?? code}: ${errors}`)));
        });
        createInterface({ input: child.stdout }).on('line', (line) => {
          const [, url] = /listening at (http[^"]+)/.exec(line) ?? [];
          if (url) resolve((server.url = url));
        });
      }),
    async kill() {
      server.url = null;
      if (child.kill('SIGKILL')) await once(child, 'close');
    },
    /** Ends those of its database connections whose last statement is like this. */
    endConnections: (statement) =>
      sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${name} and query ~* ${statement}
      `.execute(world.db),
  };
  await server.start();
  return server;
}

export function startServers(world) {
  // Under its own name, so that no other test's build rewrites it while a server restarts.
  execSync('npm run build --workspace backend -- --entry-names=faults', { stdio: 'pipe' });
  return Promise.all(['first server', 'second server'].map((name) => startServer(world, name)));
}
