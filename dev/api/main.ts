import { startDevApi } from './start-dev-api';

async function runDevApi(): Promise<void> {
  // The default host is every interface, so that a phone on the local network reaches the API.
  const host = process.env.HOST || '0.0.0.0';
  const port = Number(process.env.PORT || 3000);
  const { url, usesFakeModel } = await startDevApi({ host, port });
  const model = usesFakeModel ? 'sample results from the fake model' : process.env.MODEL_NAME;
  console.log(`The API is listening on ${url}, with ${model}.`);
}

runDevApi().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
