import { startPreview } from '../../scripts/preview';
import { startTemporaryServer } from '../../scripts/processes';

export default async function setUpServers() {
  const preview = await startPreview();
  const server = await startTemporaryServer();
  process.env.E2E_PREVIEW_URL = preview.previewUrl;
  process.env.E2E_API_URL = server.apiUrl;
  process.env.E2E_DATABASE_URL = server.databaseUrl;
  return async () => {
    preview.stop();
    await server.stop();
  };
}
