// Every export is called once with (serve, ctx, app).
export { serveAccounts } from './accounts';
export { serveHealth } from './health';
export { serveSignIn } from './signIn';
