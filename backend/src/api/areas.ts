// Every export is called once with (serve, ctx, app).
export { serveAccounts } from './accounts';
export { serveHealth } from './health';
export { serveRaceDrafts } from './raceDrafts';
export { serveSignIn } from './signIn';
export { serveChat } from './chat';
export { serveCrews } from './crews';
export { servePeople } from './people';
export { servePhotos } from './photos';
export { serveRaces } from './races';
export { serveRuns } from './runs';
export { serveSpots } from './spots';
