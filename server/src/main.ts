import closeWithGrace from 'close-with-grace';
import { REQUEST_TIMEOUT_MS } from '../../contract';
import { parseConfig } from './config';
import { createApp } from './http/createApp';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await createApp(config);
  closeWithGrace({ delay: REQUEST_TIMEOUT_MS, logger: app.log }, () => app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
