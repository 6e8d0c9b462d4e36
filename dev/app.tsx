import App from '../App';
import { createPreviewServices } from './createPreviewServices';
import { renderInBrowser } from './renderInBrowser';

const REMINDER_POLL_INTERVAL_MS = 1_000;

const services = createPreviewServices();
window.previewServices = services;
document.documentElement.lang = services.deviceLocale.getPreferences().language;
setInterval(() => services.notificationScheduler.fireDueReminders(), REMINDER_POLL_INTERVAL_MS);

renderInBrowser(<App services={services} />);
