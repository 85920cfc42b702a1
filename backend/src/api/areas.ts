// Every export is called once with (serve, ctx, app).
export { serveAccounts } from './accounts';
export { serveHealth } from './health';
export { serveRaceDrafts } from './raceDrafts';
export { serveSignIn } from './signIn';
