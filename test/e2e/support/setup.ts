import { serveBuiltApp } from './builtApp';

export default async function setup() {
  const app = await serveBuiltApp();
  process.env.APP_URL = app.url;
  return app.close;
}
